import {
  Icon,
  ListCard,
  ListRow,
  SectionTitle,
  type IconName,
} from '../../components';
import {
  useOpenOperatorLink,
  type OperatorLink,
} from '../../hooks/useOpenOperatorLink';

const ROWS: {link: OperatorLink; title: string; icon: IconName}[] = [
  {link: 'contactUrl', title: 'Contact us', icon: 'email-outline'},
  {link: 'termsUrl', title: 'Terms', icon: 'file-document-outline'},
  {link: 'privacyUrl', title: 'Privacy policy', icon: 'shield-lock-outline'},
];

export const AboutSection = () => {
  const openLink = useOpenOperatorLink();
  return (
    <>
      <SectionTitle>About</SectionTitle>
      <ListCard>
        {ROWS.map(({link, ...row}) => (
          <ListRow
            key={link}
            {...row}
            role="link"
            tone="neutral"
            trailing={
              <Icon name="open-in-new" color="onSurfaceVariant" size={20} />
            }
            onPress={() => openLink(link)}
          />
        ))}
      </ListCard>
    </>
  );
};
