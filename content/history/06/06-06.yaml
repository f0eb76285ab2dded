- id: 1956-first-memorial-day
  year: 1956
  calendar: gregorian
  placeIds: [tour-126521]
  source:
    dataset: web
    reference: http://theme.archives.go.kr/viewer/common/archWebViewer.do?singleData=Y&archiveEventId=0051145435
  texts:
    ko:
      title: 첫 현충일
      summary: 정전 3년 뒤, 유가족과 군인, 시민 2만여 명이 서울 동작동 국군묘지에 모여 첫 현충일 추도식을 열었습니다. 이곳이 지금의 국립서울현충원이며, 해마다 이날 오전 10시에는 전국에 묵념 사이렌이 울립니다.
    en:
      title: The first Memorial Day
      summary: Three years after the armistice, some twenty thousand relatives, soldiers and citizens gathered for the first Memorial Day at what is now Seoul National Cemetery. Every year on this date, sirens at ten in the morning call the country to a minute's silence.
    ja:
      title: 初めての顕忠日
      summary: 休戦から3年後、遺族や軍人、市民ら約2万人が現在の国立ソウル顕忠院に集まり、初の顕忠日の追悼式を行いました。毎年この日の午前10時には、全国で黙とうのサイレンが鳴ります。
    zh-Hans:
      title: 第一个显忠日
      summary: 停战三年后，约两万名遗属、军人和市民聚集在今天的国立首尔显忠院，举行首个显忠日追悼仪式。每年这一天上午十时，全国都会鸣笛默哀。
    es:
      title: El primer Día de los Caídos
      summary: Tres años después del armisticio, unos veinte mil familiares, soldados y ciudadanos celebraron el primer Día de los Caídos en el actual Cementerio Nacional de Seúl. Cada año, a las diez de la mañana, las sirenas llaman al país a un minuto de silencio.
    pt:
      title: O primeiro Dia da Memória
      summary: Três anos após o armistício, cerca de vinte mil familiares, soldados e cidadãos se reuniram para o primeiro Dia da Memória no atual Cemitério Nacional de Seul. Todo ano, às dez da manhã, sirenes chamam o país a um minuto de silêncio.
    vi:
      title: Ngày Tưởng niệm đầu tiên
      summary: Ba năm sau đình chiến, khoảng hai mươi nghìn thân nhân, binh sĩ và người dân dự Ngày Tưởng niệm đầu tiên tại nơi nay là Nghĩa trang Quốc gia Seoul. Hằng năm vào mười giờ sáng ngày này, còi vang lên để cả nước mặc niệm.
    th:
      title: วันรำลึกวีรชนครั้งแรก
      summary: สามปีหลังสงบศึก ญาติผู้เสียชีวิต ทหาร และประชาชนราวสองหมื่นคนร่วมพิธีวันรำลึกวีรชนครั้งแรก ณ ที่ซึ่งปัจจุบันคือสุสานแห่งชาติโซล ทุกปีเวลาสิบโมงเช้าของวันนี้ เสียงไซเรนจะเชิญคนทั้งประเทศยืนสงบนิ่ง
    id:
      title: Hari Peringatan Pahlawan pertama
      summary: Tiga tahun setelah gencatan senjata, sekitar dua puluh ribu keluarga, prajurit, dan warga menghadiri Hari Peringatan pertama di tempat yang kini menjadi Taman Makam Nasional Seoul. Setiap tahun pukul sepuluh pagi, sirene mengajak seluruh negeri mengheningkan cipta.
