import {BillingScreen} from '@screens/Billing/BillingScreen';
import {BillingCodeScreen} from '@screens/BillingCode/BillingCodeScreen';
import {LibraryCategoryScreen} from '@screens/LibraryCategory/LibraryCategoryScreen';
import {LibraryTopicScreen} from '@screens/LibraryTopic/LibraryTopicScreen';
import type {ScreenGroup} from '../types';

export const libraryScreens: ScreenGroup = {
  LibraryCategory: {component: LibraryCategoryScreen},
  LibraryTopic: {component: LibraryTopicScreen},
  Billing: {component: BillingScreen},
  BillingCode: {component: BillingCodeScreen},
};
