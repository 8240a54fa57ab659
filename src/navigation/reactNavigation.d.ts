import type { StackParams } from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {
      Tabs: StackParams['Tabs'];
    }
  }
}
