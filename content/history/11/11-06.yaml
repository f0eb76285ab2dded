- id: 1959-un-cemetery-agreement
  year: 1959
  calendar: gregorian
  placeIds: [tour-126195]
  source:
    dataset: kowiki-article
    reference: 부산 재한유엔기념공원
  texts:
    ko:
      title: 유엔 기념 묘지 협정
      summary: 한국과 유엔이 전사한 유엔군 장병이 잠든 부산의 땅을 영구히 묘지로 쓰기로 협정을 맺었습니다. 세계에 하나뿐인 이 유엔 묘지에는 지금 2,300여 명이 안장되어 있습니다.
    en:
      title: The UN cemetery is made permanent
      summary: Korea and the United Nations signed an agreement setting aside land in Busan forever for the allied dead of the Korean War. The world's only United Nations cemetery now holds about 2,300 graves.
    ja:
      title: 国連記念墓地の協定
      summary: 韓国と国連が、朝鮮戦争の戦没者が眠る釜山の土地を永久に墓地とする協定を結びました。世界で唯一のこの国連墓地には、約2,300人が眠っています。
    zh-Hans:
      title: 签订联合国纪念墓地协定
      summary: 韩国与联合国签订协定，把釜山的这片土地永久用作朝鲜战争联合国军阵亡者墓地。这座世界上唯一的联合国墓地现安葬着约2300人。
    es:
      title: El cementerio de la ONU se hace permanente
      summary: Corea y la ONU acordaron destinar para siempre un terreno de Busan a los caídos aliados de la guerra de Corea. El único cementerio de las Naciones Unidas del mundo tiene hoy unas 2300 tumbas.
    pt:
      title: O cemitério da ONU torna-se permanente
      summary: A Coreia e a ONU acordaram destinar para sempre um terreno de Busan aos aliados mortos na Guerra da Coreia. O único cemitério das Nações Unidas no mundo tem hoje cerca de 2.300 túmulos.
    vi:
      title: Hiệp định về nghĩa trang Liên Hợp Quốc
      summary: Hàn Quốc và Liên Hợp Quốc thỏa thuận dành vĩnh viễn khu đất ở Busan cho binh sĩ đồng minh tử trận trong Chiến tranh Triều Tiên. Nghĩa trang Liên Hợp Quốc duy nhất thế giới nay có khoảng 2.300 ngôi mộ.
    th:
      title: ข้อตกลงสุสานสหประชาชาติ
      summary: เกาหลีและสหประชาชาติตกลงให้ที่ดินในปูซานเป็นสุสานทหารพันธมิตรที่เสียชีวิตในสงครามเกาหลีเป็นการถาวร สุสานสหประชาชาติแห่งเดียวในโลกนี้มีหลุมศพราว 2,300 หลุม
    id:
      title: Pemakaman PBB ditetapkan permanen
      summary: Korea dan PBB sepakat menyediakan lahan di Busan selamanya bagi prajurit sekutu yang gugur dalam Perang Korea. Satu-satunya pemakaman PBB di dunia ini kini memuat sekitar 2.300 makam.
