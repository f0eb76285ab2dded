- id: 1950-hungnam-evacuation
  year: 1950
  calendar: gregorian
  placeIds: [tour-127938]
  source:
    dataset: kowiki-article
    reference: 흥남 철수 작전
  texts:
    ko:
      title: 흥남 철수가 시작되다
      summary: 중국군에 밀린 유엔군과 국군이 열흘에 걸친 해상 철수를 시작해 피란민 약 십만 명도 함께 태웠습니다. 많은 이가 닿은 거제의 포로수용소 유적공원에 이를 기리는 기념비가 있습니다.
    en:
      title: The Hungnam evacuation begins
      summary: Retreating before Chinese forces, United Nations and Korean troops began a ten-day sealift that also carried nearly a hundred thousand refugees south. Many landed on Geoje, where a monument at the prisoner-of-war camp park commemorates the rescue.
    ja:
      title: 興南撤収が始まる
      summary: 中国軍に押された国連軍と韓国軍が十日間の海上撤退を始め、約十万人の避難民も運びました。多くが着いた巨済島の捕虜収容所遺跡公園に、記念碑があります。
    zh-Hans:
      title: 兴南撤退开始
      summary: 在中国军队进逼下，联合国军和韩军开始为期十天的海上撤退，同时运走近十万难民。许多人在巨济上岸，当地的战俘营遗址公园立有纪念碑。
    es:
      title: Comienza la evacuación de Hungnam
      summary: Ante el avance chino, tropas de la ONU y coreanas iniciaron diez días de evacuación marítima que llevaron también al sur a casi cien mil refugiados. Muchos llegaron a Geoje, cuyo parque del campo de prisioneros tiene un monumento al rescate.
    pt:
      title: Começa a evacuação de Hungnam
      summary: Diante do avanço chinês, tropas da ONU e coreanas iniciaram dez dias de retirada por mar, levando também para o sul quase cem mil refugiados. Muitos chegaram a Geoje, cujo parque do campo de prisioneiros tem um monumento ao resgate.
    vi:
      title: Cuộc di tản Hungnam bắt đầu
      summary: Trước đà tiến của quân Trung Quốc, quân Liên Hợp Quốc và Hàn Quốc rút bằng đường biển trong mười ngày cùng gần mười vạn dân tị nạn xuôi nam. Nhiều người cập đảo Geoje, nơi công viên trại tù binh có đài kỷ niệm cuộc giải cứu.
    th:
      title: เริ่มอพยพฮึงนัม
      summary: ทหารสหประชาชาติและเกาหลีใต้ถอยหนีทัพจีนทางทะเลนานสิบวัน และพาผู้ลี้ภัยเกือบแสนคนลงใต้มาด้วย หลายคนขึ้นฝั่งที่คอเจ ซึ่งมีอนุสาวรีย์รำลึกการช่วยเหลือครั้งนี้อยู่ในอุทยานค่ายเชลยศึก
    id:
      title: Evakuasi Hungnam dimulai
      summary: Terdesak Tiongkok, pasukan PBB dan Korea memulai evakuasi laut sepuluh hari yang turut membawa hampir seratus ribu pengungsi ke selatan. Banyak yang mendarat di Geoje, dan tugu di taman kamp tawanan perang mengenang penyelamatan itu.
