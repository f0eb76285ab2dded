- id: 1446-hangeul-proclaimed
  year: 1446
  calendar: gregorian
  placeIds: [tour-126508, tour-775394]
  source:
    dataset: enwiki-day-page
    reference: '10-09'
  texts:
    ko:
      title: 훈민정음 반포
      summary: 세종이 경복궁에서 만든 스물여덟 글자를 풀이한 책 훈민정음이 음력 9월 상순에 완성되었고, 이를 양력으로 헤아린 날이 한글날입니다. 광화문광장의 세종대왕 동상은 그 책을 들고 있습니다.
    en:
      title: Hangeul is proclaimed
      summary: Hangeul Day marks the book, dated early in the ninth lunar month, that explained the twenty-eight letters King Sejong created at Gyeongbokgung Palace. His statue in Gwanghwamun Square holds that book, the Hunminjeongeum, in one hand.
    ja:
      title: 訓民正音の頒布
      summary: 世宗が景福宮で作った二十八文字の解説書、訓民正音が旧暦九月上旬に完成し、これにちなむのがハングルの日です。光化門広場の世宗像は、その本を手にしています。
    zh-Hans:
      title: '《训民正音》颁布'
      summary: 解说世宗在景福宫所创二十八个字母的《训民正音》成书于农历九月上旬，韩文日即由此推算而来。光化门广场的世宗像手中拿的正是这本书。
    es:
      title: Se proclama el hangul
      summary: El Día del Hangul recuerda el libro, fechado a inicios del noveno mes lunar, que explicó las veintiocho letras creadas por Sejong en Gyeongbokgung. Su estatua de la plaza Gwanghwamun sostiene esa obra, el Hunminjeongeum.
    pt:
      title: O hangul é proclamado
      summary: O Dia do Hangul lembra o livro, datado do início do nono mês lunar, que explicou as vinte e oito letras criadas por Sejong em Gyeongbokgung. Sua estátua na praça Gwanghwamun segura essa obra, o Hunminjeongeum.
    vi:
      title: Ban bố chữ Hangeul
      summary: Ngày Hangeul kỷ niệm cuốn sách đề thượng tuần tháng chín âm lịch, giảng giải hai mươi tám chữ cái vua Sejong tạo ra ở Gyeongbokgung. Tượng ông ở quảng trường Gwanghwamun cầm chính cuốn Huấn dân chính âm ấy.
    th:
      title: ประกาศใช้อักษรฮันกึล
      summary: วันฮันกึลรำลึกถึงหนังสือลงวันที่ต้นเดือนเก้าทางจันทรคติ ซึ่งอธิบายอักษรยี่สิบแปดตัวที่พระเจ้าเซจงประดิษฐ์ในคยองบกกุง พระบรมรูปที่จัตุรัสควังฮวามุนทรงถือหนังสือฮุนมินจองอึมเล่มนี้
    id:
      title: Hangeul dimaklumkan
      summary: Hari Hangeul memperingati buku bertanggal awal bulan kesembilan lunar yang menjelaskan dua puluh delapan huruf ciptaan Sejong di Gyeongbokgung. Patungnya di Alun-alun Gwanghwamun memegang buku itu, Hunminjeongeum.
