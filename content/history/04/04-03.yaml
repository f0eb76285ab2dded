- id: 1948-jeju-april-third
  year: 1948
  calendar: gregorian
  placeIds: [tour-1907801]
  source:
    dataset: wikidata
    reference: Q483458
  texts:
    ko:
      title: 제주 4·3
      summary: 경찰의 탄압과 남한 단독 선거에 반대한 남로당 무장대가 제주의 경찰 지서들을 습격했고, 이어진 무력 충돌과 진압 속에 2만 5천에서 3만 명이 숨진 것으로 추정됩니다. 대부분 토벌대에 희생된 이들을 제주4·3평화공원이 추모합니다.
    en:
      title: Jeju April Third
      summary: Leftist rebels opposed to police repression and a separate southern election attacked police posts on Jeju, beginning years of conflict and suppression. An estimated 25,000 to 30,000 islanders died, most at the hands of government forces, and the Peace Park remembers them.
    ja:
      title: 済州4・3事件
      summary: 警察の弾圧と南だけの単独選挙に反対する左派の武装隊が済州の警察支署を襲い、数年にわたる衝突と鎮圧が始まりました。推定2万5千から3万人の島民が、多くは政府側の討伐で命を落とし、平和公園がその人々を追悼しています。
    zh-Hans:
      title: 济州四三事件
      summary: 反对警察镇压和南方单独选举的左翼武装袭击济州的警察支署，引发了持续数年的冲突与清剿。估计有两万五千至三万名岛民丧生，多数死于政府军警之手，和平公园为他们而建。
    es:
      title: El 3 de abril de Jeju
      summary: Rebeldes de izquierda, contrarios a la represión policial y a unas elecciones solo en el sur, atacaron puestos de policía en Jeju, y siguieron años de conflicto y represión. Murieron entre 25 000 y 30 000 isleños, la mayoría a manos de fuerzas gubernamentales, y el Parque de la Paz los recuerda.
    pt:
      title: O 3 de Abril de Jeju
      summary: Rebeldes de esquerda, contrários à repressão policial e a uma eleição só no sul, atacaram postos de polícia em Jeju, e seguiram-se anos de conflito e repressão. Estima-se que morreram de 25 mil a 30 mil ilhéus, a maioria pelas forças do governo, e o Parque da Paz os recorda.
    vi:
      title: Sự kiện Jeju ngày 3 tháng 4
      summary: Lực lượng vũ trang cánh tả phản đối cảnh sát đàn áp và bầu cử riêng ở miền Nam tấn công các đồn cảnh sát Jeju, mở đầu nhiều năm xung đột và trấn áp. Ước tính 25.000 đến 30.000 dân đảo thiệt mạng, phần lớn do lực lượng chính phủ, và Công viên Hòa bình tưởng nhớ họ.
    th:
      title: เหตุการณ์เชจู 3 เมษายน
      summary: กลุ่มติดอาวุธฝ่ายซ้ายที่ต่อต้านการกดขี่ของตำรวจและการเลือกตั้งเฉพาะภาคใต้โจมตีป้อมตำรวจบนเกาะเชจู นำไปสู่การสู้รบและปราบปรามหลายปี คาดว่าชาวเกาะเสียชีวิต 25,000 ถึง 30,000 คน ส่วนใหญ่ด้วยน้ำมือฝ่ายรัฐ และมีสวนสันติภาพรำลึกถึงพวกเขา
    id:
      title: Peristiwa Jeju 3 April
      summary: Pemberontak kiri yang menentang penindasan polisi dan pemilu terpisah di selatan menyerang pos polisi di Jeju, mengawali konflik dan penumpasan bertahun-tahun. Diperkirakan 25.000 hingga 30.000 penduduk tewas, kebanyakan oleh pasukan pemerintah, dan Taman Perdamaian mengenang mereka.
