- id: 2002-world-cup-opens
  year: 2002
  calendar: gregorian
  placeIds: [tour-128021]
  source:
    dataset: web
    reference: https://www.hankookilbo.com/News/Read/200206010062432194
  texts:
    ko:
      title: 한일 월드컵 개막
      summary: 한국과 일본이 함께 연 아시아 최초의 월드컵이 서울에서 개막해, 첫 경기에서 세네갈이 전 대회 우승국 프랑스를 1 대 0으로 꺾었습니다. 경기장 앞 평화의공원은 이 대회를 기념해 만든 곳입니다.
    en:
      title: The World Cup opens in Seoul
      summary: Asia's first football World Cup, shared by Korea and Japan, opened in Seoul, where newcomers Senegal beat the holders France by one goal to nil. Peace Park, the part of World Cup Park facing the stadium, was made to commemorate the tournament.
    ja:
      title: 日韓ワールドカップが開幕
      summary: 日本と韓国が共催するアジア初のワールドカップがソウルで開幕し、初出場のセネガルが前回王者フランスを1対0で破りました。競技場の前の平和の公園は、この大会を記念して造られたものです。
    zh-Hans:
      title: 韩日世界杯开幕
      summary: 韩日合办的亚洲首届世界杯在首尔开幕，首次参赛的塞内加尔以一比零击败卫冕冠军法国。世界杯公园内正对体育场的和平公园就是为纪念这届赛事而建。
    es:
      title: El Mundial arranca en Seúl
      summary: El primer Mundial de fútbol de Asia, organizado por Corea y Japón, comenzó en Seúl, donde la debutante Senegal venció por uno a cero a Francia, la campeona. El Parque de la Paz, la parte del Parque de la Copa del Mundo situada frente al estadio, se creó para conmemorar el torneo.
    pt:
      title: A Copa do Mundo começa em Seul
      summary: A primeira Copa do Mundo da Ásia, sediada por Coreia e Japão, começou em Seul, onde o estreante Senegal venceu a campeã França por um a zero. O Parque da Paz, a parte do Parque da Copa do Mundo que fica diante do estádio, foi criado para celebrar o torneio.
    vi:
      title: World Cup khai mạc tại Seoul
      summary: World Cup đầu tiên ở châu Á, do Hàn Quốc và Nhật Bản đồng tổ chức, khai mạc tại Seoul với trận tân binh Senegal thắng đương kim vô địch Pháp một không. Công viên Hòa Bình trước sân vận động được xây để kỷ niệm giải đấu.
    th:
      title: ฟุตบอลโลกเปิดฉากที่โซล
      summary: ฟุตบอลโลกครั้งแรกในเอเชียซึ่งเกาหลีและญี่ปุ่นร่วมจัดเปิดฉากที่โซล โดยเซเนกัลน้องใหม่ชนะฝรั่งเศสแชมป์เก่าหนึ่งต่อศูนย์ สวนสันติภาพหน้าสนามกีฬาสร้างขึ้นเพื่อเป็นที่ระลึกถึงการแข่งขันครั้งนี้
    id:
      title: Piala Dunia dibuka di Seoul
      summary: Piala Dunia pertama di Asia, yang digelar bersama Korea dan Jepang, dibuka di Seoul, tempat pendatang baru Senegal menekuk juara bertahan Prancis satu kosong. Taman Perdamaian, bagian Taman Piala Dunia yang menghadap stadion, dibuat untuk mengenang turnamen itu.
- id: 1607-ryu-seong-ryong-dies
  year: 1607
  calendar: gregorian
  lunarDate: { year: 1607, month: 5, day: 6 }
  placeIds: [tour-894027, tour-126227]
  source:
    dataset: kowiki-article
    reference: 류성룡
  texts:
    ko:
      title: 서애 류성룡 별세
      summary: 이순신을 천거하고 임진왜란 동안 조정을 이끈 재상 류성룡이 세상을 떠났습니다. 그는 벼슬에서 물러난 뒤 고향 하회마을에서, 같은 잘못을 되풀이하지 않도록 전쟁을 돌아본 징비록을 썼습니다.
    en:
      title: Ryu Seong-ryong dies
      summary: Ryu Seong-ryong, the chief minister who recommended Yi Sun-sin and steered the government through the Japanese invasions, died. In retirement at his home village of Hahoe he had written the Book of Corrections, so that the war's mistakes would not be repeated.
    ja:
      title: 柳成龍が死去
      summary: 李舜臣を推挙し、文禄・慶長の役のあいだ朝廷を率いた宰相、柳成龍が亡くなりました。引退後は故郷の河回村で、同じ過ちを繰り返さないよう戦争を振り返る「懲毖録」を書きました。
    zh-Hans:
      title: 柳成龙逝世
      summary: 举荐李舜臣并在壬辰倭乱中主持朝政的宰相柳成龙去世。他退隐故乡河回村后写下《惩毖录》，希望后人不再重蹈覆辙。
    es:
      title: Muere Ryu Seong-ryong
      summary: Murió Ryu Seong-ryong, el primer ministro que recomendó a Yi Sun-sin y dirigió el gobierno durante las invasiones japonesas. Retirado en su aldea de Hahoe, había escrito el Libro de las correcciones para que no se repitieran los errores de la guerra.
    pt:
      title: Morre Ryu Seong-ryong
      summary: Morreu Ryu Seong-ryong, o primeiro-ministro que recomendou Yi Sun-sin e conduziu o governo durante as invasões japonesas. Recolhido em sua aldeia, Hahoe, escrevera o Livro das Correções para que os erros da guerra não se repetissem.
    vi:
      title: Ryu Seong-ryong qua đời
      summary: Ryu Seong-ryong, vị tể tướng tiến cử Yi Sun-sin và chèo lái triều đình trong chiến tranh với Nhật, qua đời. Khi lui về làng Hahoe quê nhà, ông đã viết Trừng bí lục để đời sau không lặp lại sai lầm của cuộc chiến.
    th:
      title: รยูซองรยองถึงแก่อสัญกรรม
      summary: รยูซองรยอง อัครเสนาบดีผู้เสนอชื่ออีซุนชินและนำราชสำนักฝ่าสงครามกับญี่ปุ่น ถึงแก่อสัญกรรม หลังวางมือกลับหมู่บ้านฮาฮเว เขาเขียนบันทึกชิงบีรกเพื่อไม่ให้ความผิดพลาดในสงครามเกิดซ้ำ
    id:
      title: Ryu Seong-ryong wafat
      summary: Ryu Seong-ryong, perdana menteri yang merekomendasikan Yi Sun-sin dan memimpin pemerintahan selama invasi Jepang, wafat. Setelah pensiun ke desanya, Hahoe, ia menulis Kitab Koreksi agar kesalahan perang itu tidak terulang.
