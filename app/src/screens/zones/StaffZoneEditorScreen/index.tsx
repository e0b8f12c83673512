import { type ZoneInput, zoneKinds } from '@hunting/core/zones';
import type { ReactElement } from 'react';
import { staffZones } from '../../../api/resources/zones/staff';
import type { FieldProps } from '../../../components/form';
import { RecordEditor } from '../../../components/staffRecords';
import { ShapeField } from '../../../components/zones/ShapeField';
import {
  blankZone,
  termFields,
  zoneFormSchema,
} from '../../../components/zones/zoneForm';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { describeShape, faultOfSketch } from '../../../helpers/zones/sketch';
import { strings } from '../../../i18n';

function StaffShapeField(props: FieldProps<ZoneInput, unknown>): ReactElement {
  return <ShapeField {...props} forStaff />;
}

function shapeInWords(value: unknown): string {
  const sketch = value as ZoneInput['geometry'];
  const words = strings.zones.shape;
  return faultOfSketch(sketch) ?? words.another(describeShape(sketch, null));
}

export function StaffZoneEditorScreen({
  route,
}: ScreenProps<'StaffZoneEditor'>): ReactElement {
  return (
    <RecordEditor
      kind={staffZones}
      id={route.params?.id}
      schema={zoneFormSchema}
      text={strings.zones.staff.editor}
      listScreen="StaffZones"
      initial={blankZone}
      fields={() => [
        {
          name: 'geometry',
          label: strings.zones.shape.label,
          Control: StaffShapeField,
          inWords: shapeInWords,
        },
        ...termFields<ZoneInput>(zoneKinds),
      ]}
    />
  );
}
