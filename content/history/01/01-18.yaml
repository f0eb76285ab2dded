- id: 1951-un-cemetery-begun
  year: 1951
  calendar: gregorian
  placeIds: [tour-126195]
  source:
    dataset: kowiki-article
    reference: 부산 재한유엔기념공원
  texts:
    ko:
      title: 유엔군 묘지 조성 시작
      summary: 유엔군이 여러 곳에 흩어져 묻힌 전사자를 한데 모시려고 부산 대연동에 묘지를 만들기 시작했습니다. 그해 4월 봉헌된 이곳은 지금 세계에 하나뿐인 유엔 묘지입니다.
    en:
      title: Work begins on the UN cemetery
      summary: United Nations forces began laying out a cemetery in Busan to bring together their dead from scattered wartime burial grounds. Dedicated that April, it remains the only United Nations cemetery anywhere in the world.
    ja:
      title: 国連軍墓地の造成が始まる
      summary: 国連軍は各地に埋葬されていた戦死者を一か所に集めるため、釜山で墓地の造成を始めました。同年4月に奉献されたこの場所は、世界でただ一つの国連墓地です。
    zh-Hans:
      title: 联合国军墓地动工
      summary: 联合国军开始在釜山修建墓地，以集中安葬散葬各地的阵亡者。墓地于同年四月落成，至今仍是世界上唯一的联合国公墓。
    es:
      title: Empieza a construirse el cementerio de la ONU
      summary: Las fuerzas de las Naciones Unidas comenzaron a preparar en Busan un cementerio para reunir a sus caídos, enterrados en lugares dispersos. Inaugurado en abril de ese año, sigue siendo el único cementerio de la ONU en el mundo.
    pt:
      title: Começa a obra do cemitério da ONU
      summary: As forças das Nações Unidas começaram a preparar em Busan um cemitério para reunir seus mortos, enterrados em locais dispersos. Inaugurado em abril daquele ano, ele continua sendo o único cemitério da ONU no mundo.
    vi:
      title: Khởi công nghĩa trang Liên Hợp Quốc
      summary: Lực lượng Liên Hợp Quốc bắt đầu xây một nghĩa trang ở Busan để quy tập tử sĩ được chôn rải rác nhiều nơi. Khánh thành tháng 4 năm đó, đây vẫn là nghĩa trang Liên Hợp Quốc duy nhất trên thế giới.
    th:
      title: เริ่มสร้างสุสานสหประชาชาติ
      summary: กองกำลังสหประชาชาติเริ่มสร้างสุสานในปูซานเพื่อรวบรวมร่างทหารที่ฝังกระจัดกระจายอยู่หลายแห่ง สุสานเปิดอย่างเป็นทางการในเดือนเมษายนปีนั้น และยังเป็นสุสานของสหประชาชาติเพียงแห่งเดียวในโลก
    id:
      title: Pemakaman PBB mulai dibangun
      summary: Pasukan PBB mulai membangun pemakaman di Busan untuk menyatukan prajurit gugur yang dikubur terpencar di banyak tempat. Diresmikan pada April tahun itu, tempat ini masih menjadi satu-satunya pemakaman PBB di dunia.
