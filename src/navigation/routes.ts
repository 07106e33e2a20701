import {
  type NavigatorScreenParams,
  StackActions,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Category } from '@snapsprig/contract';
import type { PhotoAsset } from '../domain/photoAsset';

export type TabParamList = {
  /** A `category` of null shows every screenshot. */
  Library: { category: Category | null } | undefined;
  Review: undefined;
  Tasks: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Picker: undefined;
  Detail: { screenshotId: string };
  Search: undefined;
  /** `pendingAssets` exceeded the free quota, and are queued after an upgrade. */
  Paywall: { pendingAssets: PhotoAsset[] } | undefined;
  Privacy: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export const returnToLibrary = () =>
  StackActions.popTo('Tabs', { screen: 'Library', params: { category: null } });

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
