import { object } from 'yup';

import { rateRule, shareRule } from '../rules';

/** A blank margin is valid, and means that it is unknown. */
export const marginSchema = object({ percent: rateRule });

export const dualNetworkShareSchema = object({
  percent: shareRule.required('Enter a share from 0 to 100%.'),
});
