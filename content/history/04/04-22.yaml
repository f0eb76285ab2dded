- id: 1776-yeongjo-dies
  year: 1776
  calendar: gregorian
  lunarDate: { year: 1776, month: 3, day: 5 }
  placeIds: [tour-126484, tour-125545]
  source:
    dataset: annals
    reference: wua_15203005_001
  texts:
    ko:
      title: 영조 승하
      summary: 조선에서 가장 긴 52년 가까이 왕위에 있으며 당쟁을 누르고 군역의 부담을 반으로 줄인 영조가 경희궁에서 세상을 떠났습니다. 그는 동구릉의 원릉에 묻혔습니다.
    en:
      title: Joseon's longest reign ends
      summary: King Yeongjo died at Gyeonghuigung Palace after almost fifty-two years on the throne, in which he curbed the court factions and halved the military cloth tax. The longest-reigning Joseon king is buried at Wolleung in the Donggureung Royal Tombs.
    ja:
      title: 英祖が死去
      summary: 約52年の在位中に党争を抑え、軍役の負担を半分にした英祖が、慶熙宮で亡くなりました。朝鮮で最も長く王位にあったこの王は、東九陵の元陵に葬られています。
    zh-Hans:
      title: 英祖去世
      summary: 在位近五十二年、抑制党争并将军布负担减半的英祖在庆熙宫去世。这位朝鲜王朝在位最久的国王葬于东九陵中的元陵。
    es:
      title: Termina el reinado más largo de Joseon
      summary: El rey Yeongjo murió en el Palacio Gyeonghuigung tras casi cincuenta y dos años en el trono, en los que frenó a las facciones y redujo a la mitad el impuesto militar pagado en tela. El monarca que más tiempo reinó en Joseon está enterrado en Wolleung, en las Tumbas Reales de Donggureung.
    pt:
      title: Termina o reinado mais longo de Joseon
      summary: O rei Yeongjo morreu no Palácio Gyeonghuigung após quase cinquenta e dois anos no trono, em que conteve as facções e cortou pela metade o imposto militar pago em tecido. Monarca de mais longo reinado de Joseon, está sepultado em Wolleung, nas Tumbas Reais de Donggureung.
    vi:
      title: Triều vua dài nhất Joseon khép lại
      summary: Vua Yeongjo mất ở Cung điện Gyeonghuigung sau gần năm mươi hai năm trị vì, kiềm chế bè phái và giảm một nửa thuế quân dịch. Vị vua tại vị lâu nhất Joseon được an táng ở Wolleung trong khu lăng Donggureung.
    th:
      title: สิ้นรัชกาลที่ยาวที่สุดของโชซอน
      summary: พระเจ้ายองโจสวรรคตที่พระราชวังคยองฮีกุงหลังครองราชย์เกือบ 52 ปี ทรงควบคุมการแบ่งฝ่ายของขุนนางและลดภาษีแทนการเกณฑ์ทหารลงครึ่งหนึ่ง พระศพของกษัตริย์ผู้ครองราชย์นานที่สุดแห่งโชซอนฝังที่วอลลึงในสุสานหลวงทงกูรึง
    id:
      title: Pemerintahan terpanjang Joseon berakhir
      summary: Raja Yeongjo mangkat di Istana Gyeonghuigung setelah hampir lima puluh dua tahun bertakhta, meredam faksi istana dan memangkas separuh pajak wajib militer. Raja Joseon yang paling lama memerintah ini dimakamkan di Wolleung, Makam Kerajaan Donggureung.
- id: 1951-imjin-and-gapyeong-battles
  year: 1951
  calendar: gregorian
  placeIds: [tour-126195]
  source:
    dataset: wikidata
    reference: Q713018
  texts:
    ko:
      title: 임진강과 가평의 전투
      summary: 중국군의 춘계 공세가 시작되자 영연방군이 임진강과 가평에서 사흘 동안 서울로 가는 길목을 막았습니다. 이때 전사한 영국, 호주, 캐나다 군인 가운데 많은 이가 부산 유엔기념공원에 잠들어 있습니다.
    en:
      title: The battles of the Imjin and Gapyeong
      summary: China's spring offensive began, and for three days Commonwealth troops blocked the routes to Seoul on the Imjin River and at Gapyeong. Many of the British, Australian and Canadian soldiers who fell there lie in the United Nations Memorial Cemetery in Busan.
    ja:
      title: 臨津江と加平の戦い
      summary: 中国軍の春季攻勢が始まり、英連邦軍は臨津江と加平で3日間ソウルへの道を阻みました。戦死したイギリス、オーストラリア、カナダの兵士の多くが、釜山の国連記念公園に眠っています。
    zh-Hans:
      title: 临津江与加平战斗
      summary: 中国军队发动春季攻势，英联邦部队在临津江和加平阻挡通往首尔的道路达三天。在此阵亡的英国、澳大利亚和加拿大士兵，许多安葬在釜山联合国纪念公园。
    es:
      title: Las batallas del Imjin y Gapyeong
      summary: Comenzó la ofensiva china de primavera, y tropas de la Commonwealth cerraron tres días las rutas a Seúl en el río Imjin y en Gapyeong. Muchos de los británicos, australianos y canadienses caídos yacen en el Cementerio de las Naciones Unidas de Busan.
    pt:
      title: As batalhas do Imjin e de Gapyeong
      summary: Começou a ofensiva chinesa de primavera, e tropas da Commonwealth bloquearam por três dias as rotas para Seul no rio Imjin e em Gapyeong. Muitos dos britânicos, australianos e canadenses mortos repousam no Cemitério das Nações Unidas, em Busan.
    vi:
      title: Trận sông Imjin và Gapyeong
      summary: Cuộc tấn công mùa xuân của Trung Quốc bắt đầu, và quân Khối Thịnh vượng chung chặn đường về Seoul suốt ba ngày ở sông Imjin và Gapyeong. Nhiều lính Anh, Úc và Canada tử trận yên nghỉ tại Công viên Tưởng niệm Liên Hợp Quốc ở Busan.
    th:
      title: ยุทธการอิมจินและคาพยอง
      summary: การรุกฤดูใบไม้ผลิของจีนเริ่มขึ้น และทหารเครือจักรภพสกัดเส้นทางสู่โซลที่แม่น้ำอิมจินกับคาพยองไว้สามวัน ทหารอังกฤษ ออสเตรเลีย และแคนาดาที่เสียชีวิตจำนวนมากฝังอยู่ที่สุสานอนุสรณ์สหประชาชาติในปูซาน
    id:
      title: Pertempuran Imjin dan Gapyeong
      summary: Serangan musim semi Tiongkok dimulai, dan pasukan Persemakmuran menahan jalur ke Seoul selama tiga hari di Sungai Imjin dan Gapyeong. Banyak prajurit Inggris, Australia, dan Kanada yang gugur dimakamkan di Taman Makam Peringatan PBB di Busan.
