- id: 1397-sejong-born
  year: 1397
  calendar: gregorian
  lunarDate: { year: 1397, month: 4, day: 10 }
  placeIds: [tour-2037020, tour-775394]
  source:
    dataset: enwiki-day-page
    reference: '05-15'
  texts:
    ko:
      title: 세종 탄생
      summary: 훗날 한글을 만든 세종이 경복궁 서쪽, 지금의 서촌에 있던 아버지의 집에서 태어났습니다. 겨레의 큰 스승이라는 뜻에서 한국은 그의 생일을 스승의 날로 삼고 있습니다.
    en:
      title: King Sejong is born
      summary: The future King Sejong, creator of the Korean alphabet, was born at his father's house just west of Gyeongbokgung, in the neighbourhood now called Seochon. Because he is regarded as the nation's great teacher, Korea celebrates his birthday as Teachers' Day.
    ja:
      title: 世宗が誕生
      summary: のちにハングルを作る世宗が、景福宮の西、現在の西村にあった父の邸で生まれました。民族の偉大な師とされることから、韓国ではその誕生日を先生の日としています。
    zh-Hans:
      title: 世宗诞生
      summary: 后来创制韩文的世宗出生在景福宫西侧父亲的宅邸，那一带就是今天的西村。他被尊为民族的伟大导师，韩国因此把他的生日定为教师节。
    es:
      title: Nace el rey Sejong
      summary: El futuro rey Sejong, creador del alfabeto coreano, nació en casa de su padre, al oeste de Gyeongbokgung, en el barrio hoy llamado Seochon. Como se le considera el gran maestro de la nación, Corea celebra en su natalicio el Día del Maestro.
    pt:
      title: Nasce o rei Sejong
      summary: O futuro rei Sejong, criador do alfabeto coreano, nasceu na casa do pai, a oeste de Gyeongbokgung, no bairro hoje chamado Seochon. Por ser visto como o grande mestre da nação, a Coreia celebra em seu aniversário o Dia do Professor.
    vi:
      title: Vua Sejong chào đời
      summary: Sejong, vị vua sau này tạo ra chữ Hàn, sinh tại nhà cha ở phía tây Gyeongbokgung, khu phố nay là Seochon. Vì ông được coi là người thầy lớn của dân tộc, Hàn Quốc lấy ngày sinh của ông làm Ngày Nhà giáo.
    th:
      title: พระเจ้าเซจงประสูติ
      summary: พระเจ้าเซจง ผู้ประดิษฐ์อักษรเกาหลีในกาลต่อมา ประสูติที่บ้านพระบิดาทางตะวันตกของคยองบกกุง ในย่านที่ปัจจุบันเรียกว่าซอชน เพราะทรงเป็นครูผู้ยิ่งใหญ่ของชาติ เกาหลีจึงถือวันประสูติเป็นวันครู
    id:
      title: Raja Sejong lahir
      summary: Sejong, yang kelak menjadi raja dan menciptakan aksara Korea, lahir di rumah ayahnya di barat Gyeongbokgung, kawasan yang kini disebut Seochon. Karena ia dipandang sebagai guru besar bangsa, Korea merayakan hari lahirnya sebagai Hari Guru.
