import type { IncidentCase } from '@hunting/core/incidents';
import { useState, type ReactElement } from 'react';
import { TRIAGE_PATH } from '../../../api/resources/incidents';
import { SwitchRow } from '../../../components/form';
import { Button, Sheet, Text, useSheet } from '../../../components/ui';
import { useExport } from '../../../hooks/files/useExport';
import { strings } from '../../../i18n';

const { review } = strings.incidents;

export function DossierButton({
  incident,
}: {
  incident: IncidentCase;
}): ReactElement {
  const sheet = useSheet();
  const { running: exporting, run: start } = useExport();
  const [reporter, setReporter] = useState(false);

  function open(): void {
    // Naming the reporter is decided anew for each copy.
    setReporter(false);
    sheet.open();
  }

  function create(): void {
    start({
      path: `${TRIAGE_PATH}/${incident.id}/report.pdf`,
      query: { reporter },
      name: `incident-${incident.reference}.pdf`,
      format: 'pdf',
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="file-pdf-box"
        label={review.pdf}
        loading={exporting}
        onPress={open}
      />
      <Sheet
        title={review.pdf}
        {...sheet.props}
        footer={
          <Button
            label={review.createPdf}
            onPress={() => sheet.closeThen(create)}
          />
        }
      >
        <Text>{review.pdfHint}</Text>
        {incident.reporter && (
          <SwitchRow
            label={review.includeReporter}
            hint={review.includeReporterHint}
            value={reporter}
            onChange={setReporter}
          />
        )}
      </Sheet>
    </>
  );
}
