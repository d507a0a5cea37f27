import type { ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Card } from '../../ui/Card';
import { BarsPreview } from './BarsPreview';
import { BasicFields } from './BasicFields';
import { CustomYearsFields } from './CustomYearsFields';
import { MoneyFields } from './MoneyFields';
import { NamingFields } from './NamingFields';
import { SECTIONS, type Section } from './sections';
import { ServiceFields } from './ServiceFields';
import type { Form } from './useDraft';

interface Props {
  form: Form;
  onSectionLayout: (section: Section, event: LayoutChangeEvent) => void;
  // The two parts that use the camera, where the form has them.
  scanButton?: ReactNode;
  photoField?: ReactNode;
}

export function FormSections({ form, onSectionLayout, scanButton, photoField }: Props) {
  const contents: Record<Section, ReactNode> = {
    basics: (
      <>
        <BasicFields form={form} />
        {scanButton}
        <BarsPreview details={form.details} />
      </>
    ),
    naming: <NamingFields form={form} />,
    money: <MoneyFields form={form} />,
    photo: photoField,
    service: <ServiceFields form={form} />,
    customYears: <CustomYearsFields form={form} />,
  };

  return SECTIONS.filter((section) => contents[section] !== undefined).map((section) => (
    <Card key={section} onLayout={(event) => onSectionLayout(section, event)}>
      {contents[section]}
    </Card>
  ));
}
