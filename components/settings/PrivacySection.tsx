import { ListRow, ListSection } from '@/components/ui';
import { useLocalization } from '@/contexts';

const PRIVACY_FACTS = [
  { name: 'noServer', icon: 'cloud-offline-outline' },
  { name: 'noAccount', icon: 'person-outline' },
  { name: 'noData', icon: 'eye-off-outline' },
] as const;

export default function PrivacySection() {
  const { formatMessage } = useLocalization();
  return (
    <ListSection title={formatMessage('settings.privacySection')}>
      {PRIVACY_FACTS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          tint="greenTint"
          title={formatMessage(`settings.${name}`)}
          detail={formatMessage(`settings.${name}Detail`)}
        />
      ))}
    </ListSection>
  );
}
