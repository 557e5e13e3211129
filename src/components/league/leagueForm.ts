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
