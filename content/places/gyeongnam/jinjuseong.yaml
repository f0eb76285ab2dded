id: tour-126833
region: gyeongnam
lat: 35.189705
lng: 128.080254
address: 경상남도 진주시 남강로 626
importance: 3
category: history
placeType: fortress
designation: historic-site
era: joseon
isTop100: true
texts:
  ko:
    name: 진주성
    description: 남강 절벽 위의 이 성은 임진왜란의 큰 승리와 큰 비극을 모두 겪었습니다. 1592년 김시민은 3,800명의 군사로 몇 배나 많은 일본군을 물리쳐 호남의 곡창으로 가는 길을 막았습니다. 이듬해 더 큰 군대가 돌아와 성이 함락되었고, 군사와 백성 수만 명이 목숨을 잃었습니다. 촉석루에 오른 뒤 그 아래 물가의 바위, 의암으로 내려가 보십시오. 논개가 적장을 끌어안고 강에 몸을 던졌다고 전하는 곳입니다. 성안의 국립진주박물관이 전쟁의 전모를 들려줍니다.
  en:
    name: Jinjuseong Fortress
    description: This fortress above the Nam River saw both triumph and catastrophe during the Japanese invasions. In 1592, Kim Si-min and 3,800 defenders repelled an army several times larger, barring the way to the southwestern rice lands. A greater force returned the next year, and tens of thousands of soldiers and civilians died when the walls fell. Below Chokseongnu Pavilion lies Uiam, the rock where a woman named Nongae is said to have embraced an enemy commander and leapt into the river. The Jinju National Museum, inside the walls, tells the whole story.
  ja:
    name: 晋州城
    description: 南江の崖の上に立つこの城は、文禄の役で大勝と悲劇の両方を経験しました。1592年、金時敏は3800人の兵で数倍の日本軍を退け、南西部の穀倉地帯への道を阻みました。翌年にはさらに大軍が押し寄せて城は落ち、兵と住民数万人が命を失いました。矗石楼に上がったら、その下の水辺の岩、義岩へ下りてみてください。論介という女性が敵将を抱いて川に身を投げたと伝わる場所です。城内の国立晋州博物館が戦争の全体像を伝えています。
  zh-Hans:
    name: 晋州城
    description: 这座建在南江峭壁上的城池，在壬辰倭乱中既经历过大捷，也经历过浩劫。1592年，金时敏率3800名守军击退数倍于己的日军，挡住了通往西南粮仓的道路。次年，更庞大的军队卷土重来，城池陷落，数万军民遇难。登上矗石楼后，可以下到江边的义岩，相传一位名叫论介的女子就在那里抱住敌将投江。城内的国立晋州博物馆讲述了这场战争的始末。
  es:
    name: Fortaleza Jinjuseong
    description: Esta fortaleza sobre el río Nam conoció el triunfo y la catástrofe durante las invasiones japonesas. En 1592, Kim Si-min y 3800 defensores rechazaron a un ejército varias veces mayor y le cerraron el paso a los arrozales del suroeste. Al año siguiente volvió una fuerza superior, la plaza cayó y murieron decenas de miles de soldados y civiles. Bajo el pabellón Chokseongnu está Uiam, la roca desde la que, según se cuenta, una mujer llamada Nongae saltó al río abrazada a un jefe enemigo. Intramuros, el Museo Nacional de Jinju narra toda la guerra.
  pt:
    name: Fortaleza Jinjuseong
    description: Esta fortaleza sobre o rio Nam viveu o triunfo e a catástrofe nas invasões japonesas. Em 1592, Kim Si-min e 3.800 defensores repeliram um exército várias vezes maior, barrando o caminho para os arrozais do sudoeste. No ano seguinte veio uma força ainda maior, a fortaleza caiu e dezenas de milhares de soldados e civis morreram. Sob o pavilhão Chokseongnu fica Uiam, a rocha de onde, conta-se, uma mulher chamada Nongae saltou no rio abraçada a um comandante inimigo. Dentro das muralhas, o Museu Nacional de Jinju narra toda a guerra.
  vi:
    name: Thành Jinjuseong
    description: Tòa thành bên sông Nam này từng nếm cả vinh quang lẫn thảm họa khi Nhật Bản xâm lược. Năm 1592, Kim Si-min cùng 3.800 quân đẩy lui đạo quân đông gấp nhiều lần, chặn đường tới vựa lúa tây nam. Năm sau, lực lượng lớn hơn quay lại, thành thất thủ và hàng vạn quân dân thiệt mạng. Dưới lầu Chokseongnu là tảng đá Uiam, nơi tương truyền nàng Nongae ôm một tướng địch gieo mình xuống sông. Bảo tàng Quốc gia Jinju trong thành kể lại toàn bộ cuộc chiến.
  th:
    name: ป้อมชินจูซอง
    description: ป้อมเหนือแม่น้ำนัมแห่งนี้ผ่านทั้งชัยชนะและหายนะคราวญี่ปุ่นรุกราน ใน ค.ศ. 1592 คิมชีมินกับทหาร 3,800 นายต้านทัพที่ใหญ่กว่าหลายเท่า และปิดทางสู่อู่ข้าวทางตะวันตกเฉียงใต้ไว้ได้ ปีถัดมาทัพที่ใหญ่กว่าเดิมกลับมาตีป้อมแตก ทหารและชาวเมืองหลายหมื่นคนเสียชีวิต ใต้ศาลาชกซองนูคือหินอึยอัม ที่เล่ากันว่าหญิงชื่อนนแกกอดแม่ทัพข้าศึกกระโดดลงแม่น้ำ พิพิธภัณฑสถานแห่งชาติชินจูภายในป้อมเล่าเรื่องสงครามทั้งหมด
  id:
    name: Benteng Jinjuseong
    description: Benteng di atas Sungai Nam ini mengalami kemenangan sekaligus petaka selama invasi Jepang. Pada 1592, Kim Si-min dan 3.800 prajurit memukul mundur pasukan yang berkali lipat lebih besar, menutup jalan ke lumbung padi barat daya. Tahun berikutnya pasukan lebih besar datang, benteng jatuh, dan puluhan ribu prajurit serta warga tewas. Di bawah Paviliun Chokseongnu ada Uiam, batu tempat perempuan bernama Nongae konon memeluk panglima musuh lalu terjun ke sungai. Museum Nasional Jinju di dalam benteng menuturkan seluruh kisahnya.
