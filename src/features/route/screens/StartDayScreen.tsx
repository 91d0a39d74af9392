import type { ReactElement } from 'react';

import { Page } from '@/components/layout';
import { ActionButton, FormEntry, FormFailure, FormPick, Loaded, Panel, Typography } from '@/components/ui';

import type { RouteChoice } from '../data/routeChoice';
import { useRouteChoice, useStartDayForm } from '../hooks/useStartDay';

function StartDayForm({ routes, usualRouteId }: RouteChoice): ReactElement {
  const { control, submit, submitting } = useStartDayForm(usualRouteId);
  const options = [...routes.map(({ id, name }) => ({ value: id, label: name })), { value: '', label: 'No route' }];
  return (
    <Page footer={<ActionButton label="Start day" icon="play" onPress={submit} busy={submitting} />}>
      <Panel>
        <Typography color="textSoft">
          Every sale and payment belongs to a day, which you settle when you finish.
        </Typography>
        <FormEntry
          control={control}
          name="openingCash"
          label="Opening cash"
          hint="The cash you carry now. Type 0 for none."
          keypad="decimal"
          autoFocus
          onSubmitEditing={submit}
        />
        {routes.length > 0 && <FormPick control={control} name="routeId" label="Route" options={options} />}
      </Panel>
      <FormFailure control={control} />
    </Page>
  );
}

export function StartDayScreen(): ReactElement {
  return <Loaded from={useRouteChoice()}>{(choice) => <StartDayForm {...choice} />}</Loaded>;
}
