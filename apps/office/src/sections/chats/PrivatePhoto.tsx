import { photoIdOf } from '@lukoshko/core';
import { Button, Image, Modal, Skeleton, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { api } from '../../api/connection';

const HEIGHT = 160;

/** A chat's photo, which opens whole on a click. It needs the token, so it can't be a plain address. */
export function PrivatePhoto({ photoUrl }: { photoUrl: string }): ReactNode {
  const [enlarged, { open, close }] = useDisclosure();
  const [src, setSrc] = useState<string>();
  const { data, isError, refetch } = useQuery({
    queryKey: ['chat-photo', photoUrl],
    queryFn: () => api.getChatPhoto({ params: { id: photoIdOf(photoUrl) } }),
    staleTime: 'static',
  });
  useEffect(() => {
    if (!data) return;
    const address = URL.createObjectURL(data);
    setSrc(address);
    return () => URL.revokeObjectURL(address);
  }, [data]);

  if (isError) {
    return (
      <Button variant="default" size="xs" onClick={() => refetch()}>
        Фото не загрузилось. Повторить
      </Button>
    );
  }
  if (!src) return <Skeleton h={HEIGHT} w={HEIGHT} my={4} />;
  return (
    <>
      <UnstyledButton display="block" my={4} aria-label="Открыть фото" onClick={open}>
        <Image src={src} alt="Фото из чата" h={HEIGHT} w="auto" maw="100%" radius="md" />
      </UnstyledButton>
      <Modal opened={enlarged} onClose={close} title="Фото" size="auto">
        <Image src={src} alt="Фото из чата" mah="78dvh" fit="contain" />
      </Modal>
    </>
  );
}
