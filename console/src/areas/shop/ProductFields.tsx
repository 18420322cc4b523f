import { Flex, Form, Select, Switch } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { LocalizedTextField } from '../../components/LocalizedTextField';
import { MediaUpload } from '../../components/MediaUpload';
import { YenInput } from '../../components/YenInput';
import { createOptions } from '../../utils/options';
import { createYenRules, REQUIRED_RULES } from '../../utils/rules';

export type ProductValues = Schemas['ProductRequest'];

const MAX_IMAGE_COUNT = 4;
const CATEGORIES = [
  'car_goods',
  'lifestyle',
  'apparel',
  'collectibles',
] as const;

/** An empty image tile has no key. */
export function createProductRequest(values: ProductValues): ProductValues {
  return { ...values, imageKeys: values.imageKeys.filter(Boolean) };
}

export function ProductFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <LocalizedTextField name="name" label={t('common.name')} />
      <LocalizedTextField
        name="description"
        label={t('shop.products.descriptionField')}
        rowCount={6}
      />
      <div className="field-row">
        <Form.Item
          name="category"
          label={t('shop.products.category')}
          rules={REQUIRED_RULES}
        >
          <Select
            options={createOptions(CATEGORIES, category =>
              t(`shop.categories.${category}`),
            )}
          />
        </Form.Item>
        <Form.Item
          name="priceJpy"
          label={t('shop.products.price')}
          rules={createYenRules(1)}
        >
          <YenInput />
        </Form.Item>
        <Form.Item required name="isActive" label={t('shop.products.onSale')}>
          <Switch />
        </Form.Item>
      </div>
      <Form.Item
        required
        label={t('shop.products.images')}
        extra={t('shop.products.imagesHint')}
      >
        <Flex gap={12} wrap>
          {Array.from({ length: MAX_IMAGE_COUNT }, (_, index) => (
            <Form.Item
              key={index}
              noStyle
              name={['imageKeys', index]}
              rules={index === 0 ? REQUIRED_RULES : []}
            >
              <MediaUpload
                width={156}
                height={140}
                label={t('shop.products.image', { number: index + 1 })}
              />
            </Form.Item>
          ))}
        </Flex>
      </Form.Item>
    </>
  );
}
