import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Row, RowGroup } from '../../components/Rows.jsx';
import { Shimmer } from '../../components/Shimmer.jsx';
import { Text } from '../../components/Text.jsx';
import { useTranslateError } from '../../i18n/useTranslateError.js';
import { selectSession } from '../../store/session.js';
import { useFormatCredit } from './useFormatCredit.js';

function ProductRow({ product, isSelected, onPress }) {
  const { formatHours, formatMinutes } = useFormatCredit();
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      label={formatHours(product.minutes)}
      description={formatMinutes(product.minutes)}
      onPress={onPress}
      trailing={
        <View className="flex-row items-center gap-3">
          <Text variant="label" isTabular>
            {product.displayPrice}
          </Text>
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'accentText' : 'muted'}
          />
        </View>
      }
    />
  );
}

/** `query` is the result of `useListProductsQuery`. */
export function ProductList({ query, selectedProduct, onSelect }) {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  const { email } = useSelector(selectSession);

  if (query.isFetching) return <Shimmer shape="card" />;
  if (query.error) {
    return (
      <Banner
        tone="danger"
        title={t('account.credit.pricesFailed')}
        message={translateError(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  if (!query.currentData) return null;
  if (query.currentData.length === 0) {
    return (
      <Banner
        icon={UserCog}
        title={t('account.credit.unavailable.title')}
        message={t('account.credit.unavailable.message', { email })}
      />
    );
  }
  return (
    <RowGroup title={t('account.credit.add')} note={t('account.credit.terms')}>
      {query.currentData.map((product) => (
        <ProductRow
          key={product.productId}
          product={product}
          isSelected={product === selectedProduct}
          onPress={() => onSelect(product.productId)}
        />
      ))}
    </RowGroup>
  );
}
