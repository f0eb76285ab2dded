- id: 1846-kim-dae-geon-martyred
  year: 1846
  calendar: gregorian
  lunarDate: { year: 1846, month: 7, day: 26 }
  placeIds: [tour-125969, tour-126528]
  source:
    dataset: kowiki-article
    reference: 병오박해
  texts:
    ko:
      title: 김대건 신부 순교
      summary: 선교사의 입국 길을 찾다 붙잡힌 첫 한국인 사제 김대건이 스물다섯에 한강 변 새남터에서 처형되었습니다. 고향 솔뫼에는 순교 백 주년 기념비가, 절두산에는 그의 동상이 있습니다.
    en:
      title: Korea's first priest is executed
      summary: Caught while seeking a sea route for missionaries, Andrew Kim Dae-geon was beheaded beside the Han River at twenty-five. A centenary monument at his birthplace, Solmoe, and a statue at Jeoldusan commemorate his martyrdom.
    ja:
      title: 金大建神父の殉教
      summary: 宣教師が入国する海路を探して捕らえられた金大建が、二十五歳で漢江のほとりで処刑されました。故郷のソルメには殉教百周年の碑が、切頭山には銅像があります。
    zh-Hans:
      title: 金大建神父殉道
      summary: 为传教士寻找海上入境路线时被捕的金大建在汉江边被处死，年仅二十五岁。他的故乡松山立有殉道百年纪念碑，切头山则有他的铜像。
    es:
      title: Ejecutan al primer sacerdote coreano
      summary: Detenido cuando buscaba una ruta marítima para los misioneros, Andrés Kim Dae-geon fue decapitado junto al río Han a los veinticinco años. Recuerdan su martirio un monumento del centenario en Solmoe, su lugar natal, y una estatua en Jeoldusan.
    pt:
      title: O primeiro padre coreano é executado
      summary: Preso ao buscar uma rota marítima para missionários, André Kim Dae-geon foi decapitado à beira do rio Han aos vinte e cinco anos. Um monumento do centenário em Solmoe, sua terra natal, e uma estátua em Jeoldusan lembram seu martírio.
    vi:
      title: Linh mục Kim Dae-geon tử đạo
      summary: Bị bắt khi tìm đường biển cho các thừa sai, Anrê Kim Dae-geon bị xử trảm bên sông Hán ở tuổi hai mươi lăm. Bia kỷ niệm một trăm năm ở quê nhà Solmoe và tượng ở Jeoldusan tưởng nhớ cuộc tử đạo của ngài.
    th:
      title: บาทหลวงเกาหลีคนแรกถูกประหาร
      summary: คิมแดกอนถูกจับขณะหาเส้นทางทะเลให้มิชชันนารี และถูกประหารริมแม่น้ำฮันเมื่ออายุยี่สิบห้าปี อนุสาวรีย์ครบรอบร้อยปีที่ซลเมบ้านเกิดและรูปปั้นที่ชอลดูซันรำลึกถึงการเป็นมรณสักขีของท่าน
    id:
      title: Imam pertama Korea dieksekusi
      summary: Tertangkap saat mencari jalur laut bagi misionaris, Andreas Kim Dae-geon dipenggal di tepi Sungai Han pada usia dua puluh lima. Tugu peringatan seabad di Solmoe, tempat lahirnya, dan patung di Jeoldusan mengenang kemartirannya.
