import { useEffect, useState } from 'react';
import { Button } from '../../components/Button/Button';
import { StackHeader } from '../../components/Header/StackHeader';
import { LegalLinks } from '../../components/LegalLinks/LegalLinks';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { Notice } from '../../components/Notice/Notice';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { hideToast } from '../../components/Toast/showToast';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRunThunk } from '../../hooks/useRunThunk';
import { useServices } from '../../hooks/useServices';
import { buyPro, restorePro } from '../../interactions/purchaseInteractions';
import {
  returnToLibrary,
  type StackScreenProps,
} from '../../navigation/routes';
import type { Product } from '../../services/Billing';
import { useGetProductsQuery } from '../../store/device/deviceQueries';
import { selectIsPro } from '../../store/entitlement/entitlementSelectors';
import { enqueueAssets } from '../../store/queue/enqueueAssets';
import type { AppAsyncThunk } from '../../store/types';
import { Benefits } from './components/Benefits';
import { PERIOD_LABELS, ProductOptions } from './components/ProductOptions';

export function PaywallScreen({
  navigation,
  route,
}: StackScreenProps<'Paywall'>) {
  const pendingAssets = route.params?.pendingAssets;
  const runThunk = useRunThunk();
  const { isAvailable } = useServices().billing;
  const isPro = useAppSelector(selectIsPro);
  const {
    data: products = [],
    isFetching,
    refetch,
  } = useGetProductsQuery(null, { skip: !isAvailable });
  const [period, setPeriod] = useState<Product['period']>('year');
  const [isBusy, setIsBusy] = useState(false);
  const product =
    products.find(candidate => candidate.period === period) ?? products[0];

  // Pro can arrive by purchase, by restore, or by the approval of a pending purchase.
  useEffect(() => {
    // A toast about a failed purchase would cover the controls of the previous screen.
    if (!isPro) return navigation.addListener('beforeRemove', hideToast);
    if (pendingAssets) void runThunk(enqueueAssets(pendingAssets));
    const completesPicker =
      pendingAssets && navigation.getState().routes.at(-2)?.name === 'Picker';
    if (completesPicker) navigation.dispatch(returnToLibrary());
    else navigation.goBack();
  }, [isPro, navigation, pendingAssets, runThunk]);

  const runTransaction = async (transaction: AppAsyncThunk) => {
    setIsBusy(true);
    await runThunk(transaction);
    setIsBusy(false);
  };

  const renderOffer = () => {
    if (!isAvailable) {
      return (
        <Notice
          title="Purchases are unavailable"
          message="Pro can't be bought on this phone. Everything in your library keeps working."
        />
      );
    }
    if (product) {
      return (
        <>
          <ProductOptions
            products={products}
            selected={product}
            onSelect={option => setPeriod(option.period)}
          />
          <Text variant="caption" color="secondaryText" isCentered>
            Renews at {product.displayPrice} a {product.period} until you cancel
            in your store account, at least 24 hours before the renewal.
          </Text>
        </>
      );
    }
    if (isFetching) return <LoadingState label="Loading prices" />;
    return (
      <Notice
        title="Can't reach the store"
        message="Check your connection to see the prices."
        actions={[{ label: 'Try again', onPress: () => refetch() }]}
      />
    );
  };

  return (
    <Screen
      isScrollable
      header={
        <StackHeader isModal>
          {isAvailable && (
            <Button
              label="Restore"
              variant="link"
              disabled={isBusy}
              onPress={() => runTransaction(restorePro())}
            />
          )}
        </StackHeader>
      }
      footer={
        product && (
          <Button
            label={`Buy ${PERIOD_LABELS[product.period].toLowerCase()} for ${product.displayPrice}`}
            isLarge
            isBusy={isBusy}
            onPress={() => runTransaction(buyPro(product.productId))}
          />
        )
      }
    >
      <Benefits requestedCount={pendingAssets?.length} />
      {renderOffer()}
      <LegalLinks />
    </Screen>
  );
}
