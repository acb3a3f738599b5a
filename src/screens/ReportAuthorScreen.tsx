import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { Notice } from '../components/common/Notice';
import { Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { AuthorField } from '../components/report/AuthorField';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { reportAuthorSchema } from '../domain/reportAuthor';
import { useShowToast } from '../hooks/useShowToast';
import type { RootScreenProps } from '../navigation/routes';
import { useStores } from '../stores/storesContext';
import { spacing } from '../theme/metrics';

export function ReportAuthorScreen({ navigation }: RootScreenProps<'ReportAuthor'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { author, save } = useStores().reportAuthor.getState();
  const form = useForm({ defaultValues: author, resolver: zodResolver(reportAuthorSchema) });
  const { mutate, isPending, isSuccess, isError } = useMutation({
    mutationFn: save,
    networkMode: 'always',
    onSuccess: () => showToast({ message: t('report.author.saved') }),
  });
  const submitForm = form.handleSubmit((values) => mutate(values));

  // In an effect, so that DiscardGuard has already stopped guarding.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Screen surface="document">
      <ScreenHeader hasBackButton title={t('report.author.title')} />
      <FormProvider {...form}>
        <ScreenScroll>
          <AppText tone="bodyText">{t('report.author.intro')}</AppText>
          <Card style={styles.card}>
            <AuthorField name="name" onSubmit={() => form.setFocus('firm')} />
            <AuthorField name="firm" onSubmit={() => form.setFocus('phone')} />
            <AuthorField name="phone" onSubmit={() => void submitForm()} />
          </Card>
          {isError && <Notice tone="danger" message={t('common.saveFailed')} />}
          <Button label={t('common.save')} isBusy={isPending} onPress={() => void submitForm()} />
        </ScreenScroll>
        <DiscardGuard isSaved={isSuccess} />
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.medium } });
