import { zodResolver } from '@hookform/resolvers/zod';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { type Control, Controller, useForm } from 'react-hook-form';
import * as z from 'zod';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { closeScreen } from '@/components/ui/navigation';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import {
  type CustomStationInput,
  customStationSchema,
  EMPTY_CUSTOM_STATION,
} from '@/domain/radio/custom-station';
import { useStores } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';

const paramsSchema = z.object({ stationId: z.string().optional() });

interface StationFieldProps extends ComponentProps<typeof TextField> {
  control: Control<CustomStationInput>;
  name: keyof CustomStationInput;
}

function StationField({ control, name, ...props }: StationFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          submitBehavior="submit"
          value={field.value}
          errorMessage={fieldState.error?.message}
          onChangeText={field.onChange}
        />
      )}
    />
  );
}

/** Adds a station by its address, or edits the one that the `stationId` param names. */
export function CustomStationSheet(): ReactElement {
  const { stationId } = useRouteParams(paramsSchema);
  const { stationStore, stationSearchStore } = useStores();
  const { favourites, customStationDraft, setCustomStationDraft, saveCustomStation } =
    stationStore.getState();
  const { name, streamUrl } =
    favourites.find((station) => station.stationId === stationId) ?? customStationDraft;
  const { control, formState, getValues, handleSubmit, reset, setError, setFocus } =
    useForm<CustomStationInput>({
      resolver: zodResolver(customStationSchema),
      defaultValues: { name, streamUrl },
    });
  const isNew = stationId === undefined;

  useEffect(() => {
    if (isNew) return () => setCustomStationDraft(getValues());
  }, [isNew, getValues, setCustomStationDraft]);

  function saveStation(input: CustomStationInput): void {
    const message = saveCustomStation(input, stationId);
    if (message) return setError('streamUrl', { message });
    reset(EMPTY_CUSTOM_STATION);
    stationSearchStore.getState().showFavourites();
    closeScreen();
  }

  const submitForm = (): void => void handleSubmit(saveStation)();

  return (
    <Sheet
      title={isNew ? 'Add station' : 'Edit station'}
      closeLabel="Cancel"
      hasUnsavedInput={!isNew && formState.isDirty}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <SheetScrollView>
        <StationField
          control={control}
          name="name"
          label="Name"
          icon="radio-outline"
          autoFocus
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('streamUrl')}
        />
        <StationField
          control={control}
          name="streamUrl"
          label="Stream address"
          icon="link-outline"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <AppText variant="subtitle" color="secondaryText">
          Use the address of an MP3, AAC or HLS stream, or of a .pls or .m3u playlist. A station’s
          web page won’t play.
        </AppText>
      </SheetScrollView>
    </Sheet>
  );
}
