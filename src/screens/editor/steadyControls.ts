import { Button, IconButton } from '../../components/controls/Button';
import { Chip, ChipChoice } from '../../components/controls/Chip';
import { ActionRow, StepperRow, SwitchRow } from '../../components/controls/Row';
import { Segmented } from '../../components/controls/Segmented';
import { TitleField } from '../../components/controls/TitleField';
import { steady } from '../../components/layout/steady';

// An edit redraws the whole editor and its open dialog, where most controls look as they did.
export const SteadyActionRow = steady(ActionRow);
export const SteadyButton = steady(Button);
export const SteadyChip = steady(Chip);
export const SteadyChipChoice = steady(ChipChoice);
export const SteadyIconButton = steady(IconButton);
export const SteadySegmented = steady(Segmented);
export const SteadyStepperRow = steady(StepperRow);
export const SteadySwitchRow = steady(SwitchRow);
export const SteadyTitleField = steady(TitleField);
