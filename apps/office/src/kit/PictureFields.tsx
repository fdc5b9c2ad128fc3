import { thumbnailOf } from '@lukoshko/core';
import { ActionIcon, Box, Button, FileButton, Group, Image, Input } from '@mantine/core';
import { IconPhotoPlus, IconStar, IconX } from '@tabler/icons-react';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../api/connection';
import { useField } from './fields';
import { FILLING_FORM } from './Form';

const SIDE = 88;

interface Props {
  label: string;
  error?: string;
  max: number;
  urls: string[];
  onChange(urls: string[]): void;
}

function Pictures({ label, error, max, urls, onChange }: Props): ReactNode {
  const uploading = useMutation({
    mutationKey: FILLING_FORM,
    async mutationFn(files: File[]) {
      const all = new Set(urls);
      // One at a time, so that a bad file loses none of those before it.
      for (const file of files.slice(0, max - urls.length))
        onChange([...all.add((await api.uploadPicture({ file })).url)]);
    },
  });
  const corner = {
    variant: 'default',
    size: 24,
    radius: 'xl',
    pos: 'absolute',
    top: 4,
    disabled: uploading.isPending,
  } as const;
  return (
    <Input.Wrapper label={label} labelElement="div" error={error}>
      <Group gap="xs" mt={2}>
        {urls.map((url, index) => {
          const others = urls.filter((other) => other !== url);
          return (
            <Box key={url} pos="relative">
              <Image src={thumbnailOf(url)} w={SIDE} h={SIDE} radius="md" alt={`Фото ${index + 1}`} />
              {index > 0 && (
                <ActionIcon
                  {...corner}
                  left={4}
                  title="Сделать главным"
                  aria-label={`Сделать фото ${index + 1} главным`}
                  onClick={() => onChange([url, ...others])}
                >
                  <IconStar size={14} />
                </ActionIcon>
              )}
              <ActionIcon
                {...corner}
                right={4}
                aria-label={`Убрать фото ${index + 1}`}
                onClick={() => onChange(others)}
              >
                <IconX size={14} />
              </ActionIcon>
            </Box>
          );
        })}
        {urls.length < max && (
          // A fresh input after each upload lets the same file be chosen again.
          <FileButton
            key={uploading.submittedAt}
            multiple={max > 1}
            accept="image/jpeg,image/png,image/webp"
            onChange={(chosen) => uploading.mutate([chosen ?? []].flat())}
          >
            {(button) => (
              <Button
                {...button}
                variant="light"
                h={SIDE}
                loading={uploading.isPending}
                leftSection={<IconPhotoPlus size={20} />}
              >
                Добавить фото
              </Button>
            )}
          </FileButton>
        )}
      </Group>
    </Input.Wrapper>
  );
}

/** Holds one picture's address, or null. */
export function PictureField({ name, label }: { name: string; label: string }): ReactNode {
  const { value, error, onChange } = useField(name);
  return (
    <Pictures
      label={label}
      error={error}
      max={1}
      urls={value ? [value] : []}
      onChange={([url = null]) => onChange(url)}
    />
  );
}

/** Holds pictures' addresses, the main one first. */
export function PicturesField({ name, ...props }: { name: string; label: string; max: number }): ReactNode {
  const { value, error, onChange } = useField(name);
  return <Pictures {...props} error={error} urls={value} onChange={onChange} />;
}
