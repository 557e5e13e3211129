import * as yup from 'yup';
import type {LeagueUpdate} from '../../services/api';
import {createTextSchema, TEXT_LIMITS} from '../../utils/text';

/** The settings that stay editable after a league is created. */
export type LeagueFormValues = Required<LeagueUpdate>;

export const leagueFormSchema = yup.object({
  name: createTextSchema(TEXT_LIMITS.leagueName).required(
    'Give your league a name.',
  ),
});

export const getFormValues = ({
  name,
  weeklyGoal,
  allowExtra,
}: LeagueFormValues): LeagueFormValues => ({name, weeklyGoal, allowExtra});

/** The fields of `edited` that differ from `initial`. */
export const pickChanges = (
  initial: LeagueFormValues,
  edited: LeagueFormValues,
): LeagueUpdate =>
  Object.fromEntries(
    Object.entries(edited).filter(
      ([key, value]) => value !== initial[key as keyof LeagueFormValues],
    ),
  );
