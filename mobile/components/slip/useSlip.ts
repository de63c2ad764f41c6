import { useServices } from '../../contexts/services';
import { useToast } from '../../contexts/toast';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';
import { useShop } from '../../hooks/useShop';
import type { Locale } from '../../i18n/locales';
import { useLocale } from '../../i18n/useLocale';
import type { Letterhead } from './slip-page';

/** Prints a page, or shares it as a PDF of that name. */
export function useSlip(
  fileName: string,
  writeHtml: (shop: Letterhead, locale: Locale) => string,
): { print: () => void; share: () => void } {
  const { files } = useServices().device;
  const locale = useLocale();
  const toast = useToast();
  const shop = useShop();
  const oneAtATime = useOneAtATime();

  function open(destination: (html: string) => Promise<void>): void {
    oneAtATime(() =>
      destination(writeHtml(shop, locale)).catch(() =>
        toast(locale.t('orders.slip.failed'), 'failure'),
      ),
    );
  }

  return {
    print: () => open((html) => files.print({ html })),
    share: () => open((html) => files.shareAsPdf(html, fileName)),
  };
}
