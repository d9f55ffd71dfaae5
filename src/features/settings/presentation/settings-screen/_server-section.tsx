import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { InlineMessage, RowMessage } from '@/core/components/inline-message';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { TextField } from '@/core/components/text-field';
import { t, translateMessage } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';

import { useServerForm } from './_use-server-form';

export function ServerSection() {
  const {
    text,
    check,
    isBuiltIn,
    completedUrl,
    saveAndTestUrl,
    changeText,
    saveUrl,
    testConnection,
    resetUrl,
  } = useServerForm();
  return (
    <Section
      title={t('server')}
      footer={t(isBuiltIn && text ? 'serverBuiltInNote' : 'serverCustomNote')}
    >
      <View>
        <TextField
          aria-label={t('serverUrl')}
          placeholder={t('serverUrlPlaceholder')}
          keyboardType="url"
          autoCapitalize="none"
          returnKeyType="go"
          value={text}
          onChangeText={changeText}
          onBlur={saveUrl}
          onSubmitEditing={testConnection}
          style={styles.input}
        />
        {check.status === 'invalid' && (
          <RowMessage tone="error" text={translateMessage(check.message)} />
        )}
        {completedUrl && (
          <View style={styles.suggestion}>
            <Button
              label={t('serverUrlUse', { url: completedUrl })}
              onPress={() => saveAndTestUrl(completedUrl)}
            />
          </View>
        )}
      </View>
      <View>
        <Row
          label={t('testConnection')}
          labelColor="accent"
          onPress={testConnection}
        >
          {check.status === 'testing' && <ActivityIndicator />}
          {check.status === 'connected' && (
            <InlineMessage
              tone="success"
              maxLineCount={2}
              text={t('connected', { version: check.version })}
              style={styles.version}
            />
          )}
        </Row>
        {check.status === 'failed' && (
          <RowMessage tone="error" text={translateMessage(check.message)} />
        )}
      </View>
      <Row
        label={t('resetToDefault')}
        labelColor={isBuiltIn ? 'textSecondary' : 'accent'}
        onPress={resetUrl}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.row, paddingHorizontal: spacing.lg },
  suggestion: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  version: { flexShrink: 1, paddingVertical: spacing.xs },
});
