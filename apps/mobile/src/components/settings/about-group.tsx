import CodeXml from 'lucide-react-native/icons/code-xml';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ButtonRow } from '@/components/ui/list-group-row';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useServices } from '@/hooks/platform/use-services';
import { useToaster } from '@/hooks/ui/use-toaster';

const EXTERNAL_LINK_ICON = <Icon icon={ExternalLink} color="foregroundMuted" size={18} />;

export function AboutGroup(): ReactNode {
  const { version, sourceUrl } = useServices().buildInfo;
  const { pushScreen } = useScreenNavigation();
  const { displayToast } = useToaster();

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => displayToast({ tone: 'error', message: `Couldn’t open ${url}` }));
  }

  return (
    <ListGroup title="About" footer={`Setlight ${version} · Open source under the MIT licence`}>
      <ButtonRow
        icon={ShieldCheck}
        iconTint="green"
        label="What’s stored where"
        onPress={() => pushScreen('/settings/storage')}
      />
      <ButtonRow icon={CodeXml} label="Source code" accessory={EXTERNAL_LINK_ICON} onPress={() => openUrl(sourceUrl)} />
      <ButtonRow
        icon={MessageCircleWarning}
        iconTint="purple"
        label="Report a problem"
        accessory={EXTERNAL_LINK_ICON}
        onPress={() => openUrl(sourceUrl.replace(/\/?$/, '/issues'))}
      />
    </ListGroup>
  );
}
