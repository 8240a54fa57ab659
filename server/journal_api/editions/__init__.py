"""Bible editions: the catalog, the pack builder and the routes that serve the packs."""
