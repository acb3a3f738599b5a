import { useEffect, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, StyleSheet } from 'react-native';

import { ApiFailureNotice } from '../components/common/ApiFailure';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ChoiceField } from '../components/requests/ChoiceField';
import { NameField, PhoneField } from '../components/requests/ContactFields';
import { RangeFields } from '../components/requests/RangeFields';
import { PURPOSES, TIMINGS } from '../domain/requestForm';
import { useAccountId } from '../hooks/useAuth';
import { useSendRequest } from '../hooks/useBuyerRequests';
import { useLoadedListing } from '../hooks/useListings';
import { useRequestForm } from '../hooks/useRequestForm';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme/metrics';

export function RequestFormScreen({ navigation, route }: RootScreenProps<'RequestForm'>) {
  const { t } = useTranslation();
  const listing = useLoadedListing(route.params?.listingId);
  const isSignedIn = useAccountId() !== null;
  const form = useRequestForm(listing);
  const { mutate: sendRequest, isPending, isSuccess, error } = useSendRequest(listing?.id);
  const scrollRef = useRef<ScrollView>(null);
  const scrollToChoices = () => scrollRef.current?.scrollTo({ y: 0 });

  // In an effect, so that DiscardGuard has already stopped guarding.
  useEffect(() => {
    if (isSuccess) navigation.popTo('MyRequests');
  }, [isSuccess, navigation]);

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    if (isSignedIn) sendRequest(values);
    else navigation.navigate('SignIn');
  });

  return (
    <Screen surface="document">
      <ScreenHeader title={t('requests.formTitle')} hasBackButton />
      <FormProvider {...form}>
        <ScreenScroll ref={scrollRef} keyboardDismissMode="interactive">
          <AppText tone="bodyText">
            {t(listing ? 'requests.prefilled' : 'requests.invitation')}
          </AppText>
          <Card style={styles.card}>
            <ChoiceField
              name="purpose"
              label={t('requests.purpose')}
              options={PURPOSES.map((value) => ({ value, label: t(`requests.purposes.${value}`) }))}
              onFocus={scrollToChoices}
            />
            <ChoiceField
              name="timing"
              label={t('requests.timing')}
              options={TIMINGS.map((value) => ({ value, label: t(`requests.timings.${value}`) }))}
              onFocus={scrollToChoices}
            />
          </Card>
          <Card style={styles.card}>
            <RangeFields range="budget" nextField="size.min" />
            <RangeFields range="size" nextField="name" />
          </Card>
          <Card style={styles.card}>
            <AppText role="heading" variant="cardTitle">
              {t('requests.contact')}
            </AppText>
            <NameField />
            <PhoneField />
          </Card>
          <ApiFailureNotice error={error} onRetry={() => submitForm()} />
          <Button
            label={t('requests.submit')}
            icon="send-outline"
            isBusy={isPending}
            onPress={() => submitForm()}
          />
          {!isSignedIn && (
            <AppText variant="caption" tone="secondaryText" isCentered>
              {t('requests.signInFirst')}
            </AppText>
          )}
        </ScreenScroll>
        <DiscardGuard isSaved={isSuccess} />
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium },
});
