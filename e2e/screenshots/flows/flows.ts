import { EXPLORE_FLOW } from './explore';
import { FAILURE_FLOW } from './failures';
import { FESTIVALS_FLOW } from './festivals';
import { HISTORY_FLOW } from './history';
import { MAP_FLOW } from './map';
import { ONBOARDING_FLOW } from './onboarding';
import { PLACE_FLOWS } from './place';
import { SAVED_FLOW } from './saved';
import { SETTINGS_FLOWS } from './settings';

/** Every screen, sheet and state. The screenshots and the accessibility tests both run this list. */
export const FLOWS = [
  ONBOARDING_FLOW,
  MAP_FLOW,
  EXPLORE_FLOW,
  FESTIVALS_FLOW,
  HISTORY_FLOW,
  ...PLACE_FLOWS,
  SAVED_FLOW,
  ...SETTINGS_FLOWS,
  FAILURE_FLOW,
];
