import type { Language } from '@/core/i18n/languages';

type LandingPageTexts = Readonly<{
  openInApp: string;
  tagline: string;
  installPrompt: string;
  unavailable: string;
}>;

export const LANDING_PAGE_TEXTS: Record<Language, LandingPageTexts> = {
  ko: {
    openInApp: 'Dapsa에서 열기',
    tagline: '한국의 국가유산, 명소, 축제를 인터넷 없이 안내하는 무료 가이드',
    installPrompt: '아직 앱이 없으신가요?',
    unavailable: '이 장소는 볼 수 없습니다',
  },
  en: {
    openInApp: 'Open in Dapsa',
    tagline: 'A free offline guide to Korea’s heritage, sights and festivals',
    installPrompt: 'Don’t have the app yet?',
    unavailable: 'This place is not available',
  },
  ja: {
    openInApp: 'Dapsaで開く',
    tagline: '韓国の文化遺産・名所・お祭りをオフラインで案内する無料ガイド',
    installPrompt: 'アプリをお持ちでない方はこちら',
    unavailable: 'このスポットは表示できません',
  },
  'zh-Hans': {
    openInApp: '在 Dapsa 中打开',
    tagline: '免费的韩国文化遗产、景点与节庆离线指南',
    installPrompt: '还没有安装应用？',
    unavailable: '无法查看此地点',
  },
  'zh-Hant': {
    openInApp: '在 Dapsa 中開啟',
    tagline: '免費的韓國文化遺產、景點與節慶離線指南',
    installPrompt: '還沒有安裝 App？',
    unavailable: '無法查看此地點',
  },
  es: {
    openInApp: 'Abrir en Dapsa',
    tagline: 'Guía gratuita y sin conexión del patrimonio, los lugares de interés y los festivales de Corea',
    installPrompt: '¿Aún no tienes la app?',
    unavailable: 'Este lugar no está disponible',
  },
  pt: {
    openInApp: 'Abrir no Dapsa',
    tagline: 'Guia gratuito e offline do patrimônio, das atrações e dos festivais da Coreia',
    installPrompt: 'Ainda não tem o app?',
    unavailable: 'Este lugar não está disponível',
  },
  vi: {
    openInApp: 'Mở trong Dapsa',
    tagline: 'Cẩm nang ngoại tuyến miễn phí về di sản, điểm tham quan và lễ hội Hàn Quốc',
    installPrompt: 'Bạn chưa có ứng dụng?',
    unavailable: 'Địa điểm này không khả dụng',
  },
  th: {
    openInApp: 'เปิดใน Dapsa',
    tagline: 'คู่มือออฟไลน์ฟรีสำหรับแหล่งมรดก สถานที่ท่องเที่ยว และเทศกาลในเกาหลี',
    installPrompt: 'ยังไม่มีแอปใช่ไหม',
    unavailable: 'ไม่มีข้อมูลของสถานที่นี้',
  },
  id: {
    openInApp: 'Buka di Dapsa',
    tagline: 'Panduan offline gratis untuk warisan budaya, objek wisata, dan festival di Korea',
    installPrompt: 'Belum punya aplikasinya?',
    unavailable: 'Tempat ini tidak tersedia',
  },
};
