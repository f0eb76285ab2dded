- id: 1960-syngman-rhee-steps-down
  year: 1960
  calendar: gregorian
  placeIds: [tour-264133, tour-126524]
  source:
    dataset: enwiki-day-page
    reference: '04-26'
  texts:
    ko:
      title: 이승만 대통령 하야
      summary: 교수들까지 학생 시위에 합류하자 이승만 대통령이 국민이 원한다면 물러나겠다고 밝혀 12년의 집권을 끝냈습니다. 그가 떠난 관저 경무대는 뒤이은 정부에서 청와대로 이름이 바뀌었습니다.
    en:
      title: President Syngman Rhee steps down
      summary: After professors joined the student protests, Syngman Rhee announced that he would resign if the people wished it, ending twelve years in power. The residence he left, Gyeongmudae, was renamed Cheong Wa Dae, the Blue House, by his successor.
    ja:
      title: 李承晩大統領が退陣
      summary: 教授たちまで学生のデモに加わると、李承晩は国民が望むなら辞任すると表明し、12年の政権が終わりました。彼が去った官邸の景武台は、後任の大統領によって青瓦台と改名されました。
    zh-Hans:
      title: 李承晚总统下台
      summary: 在教授们也加入学生示威后，李承晚表示如果国民希望便辞职，十二年的执政就此结束。他离开的官邸景武台，由继任者改名为青瓦台。
    es:
      title: Dimite el presidente Syngman Rhee
      summary: Cuando los profesores se unieron a las protestas estudiantiles, Syngman Rhee anunció que dimitiría si el pueblo lo quería y cerró doce años de poder. Su sucesor rebautizó la residencia, Gyeongmudae, como Cheong Wa Dae, la Casa Azul.
    pt:
      title: O presidente Syngman Rhee renuncia
      summary: Quando os professores aderiram aos protestos estudantis, Syngman Rhee anunciou que renunciaria se o povo quisesse, encerrando doze anos no poder. Seu sucessor rebatizou a residência, Gyeongmudae, como Cheong Wa Dae, a Casa Azul.
    vi:
      title: Tổng thống Syngman Rhee từ chức
      summary: Khi các giáo sư cũng tham gia biểu tình cùng sinh viên, Syngman Rhee tuyên bố sẽ từ chức nếu dân muốn, kết thúc mười hai năm cầm quyền. Dinh Gyeongmudae ông rời đi được người kế nhiệm đổi tên thành Nhà Xanh.
    th:
      title: ประธานาธิบดีอีซึงมันลาออก
      summary: เมื่อคณาจารย์เข้าร่วมการประท้วงของนักศึกษา อีซึงมันประกาศว่าจะลาออกหากประชาชนต้องการ เป็นการสิ้นสุดอำนาจสิบสองปี ทำเนียบคยองมูแดที่เขาจากไปถูกผู้สืบตำแหน่งเปลี่ยนชื่อเป็นชองวาแด
    id:
      title: Presiden Syngman Rhee mundur
      summary: Setelah para dosen bergabung dengan protes mahasiswa, Syngman Rhee menyatakan akan mundur jika rakyat menghendaki, mengakhiri dua belas tahun kekuasaannya. Kediamannya, Gyeongmudae, diganti namanya oleh penerusnya menjadi Cheong Wa Dae, Gedung Biru.
- id: 1865-gyeongbokgung-rebuilding-ordered
  year: 1865
  calendar: gregorian
  lunarDate: { year: 1865, month: 4, day: 2 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: wza_10204002_001
  texts:
    ko:
      title: 경복궁 중건의 명
      summary: 대왕대비가 임진왜란 뒤 270여 년 동안 폐허이던 경복궁을 다시 지으라고 명했습니다. 흥선대원군이 이끈 공사는 백성에게 큰 부담을 지웠지만, 지금의 근정전과 경회루를 남겼습니다.
    en:
      title: The order to rebuild Gyeongbokgung
      summary: The senior queen dowager ordered the rebuilding of Gyeongbokgung, which had lain in ruins for over 270 years since the Japanese invasions. The work, driven by the Daewongun, weighed heavily on the people but gave us today's throne hall and Gyeonghoeru Pavilion.
    ja:
      title: 景福宮再建の命
      summary: 大王大妃が、文禄の役以来270年余り廃墟だった景福宮の再建を命じました。興宣大院君が進めた工事は民に重い負担を強いましたが、現在の勤政殿と慶会楼を残しました。
    zh-Hans:
      title: 下令重建景福宫
      summary: 大王大妃下令重建自壬辰倭乱以来荒废二百七十多年的景福宫。兴宣大院君主持的这项工程给百姓带来沉重负担，却留下了今天的勤政殿和庆会楼。
    es:
      title: Orden de reconstruir Gyeongbokgung
      summary: La gran reina viuda ordenó reconstruir Gyeongbokgung, en ruinas durante más de 270 años desde las invasiones japonesas. Las obras, impulsadas por el Daewongun, fueron una pesada carga para el pueblo, pero dejaron el actual salón del trono y el pabellón Gyeonghoeru.
    pt:
      title: Ordem para reconstruir Gyeongbokgung
      summary: A grande rainha viúva mandou reconstruir Gyeongbokgung, em ruínas havia mais de 270 anos, desde as invasões japonesas. A obra, conduzida pelo Daewongun, pesou muito sobre o povo, mas deixou a atual sala do trono e o pavilhão Gyeonghoeru.
    vi:
      title: Lệnh xây lại Gyeongbokgung
      summary: Đại vương đại phi hạ lệnh xây lại Gyeongbokgung, vốn hoang phế hơn 270 năm từ cuộc xâm lược của Nhật. Công trình do Đại viện quân thúc đẩy là gánh nặng lớn cho dân, nhưng để lại chính điện và lầu Gyeonghoeru ngày nay.
    th:
      title: รับสั่งให้สร้างคยองบกกุงขึ้นใหม่
      summary: พระอัยยิกามีรับสั่งให้สร้างคยองบกกุงซึ่งเป็นซากมากว่า 270 ปีนับแต่สงครามกับญี่ปุ่นขึ้นใหม่ งานที่แทวอนกุนผลักดันเป็นภาระหนักของราษฎร แต่ก็ทิ้งท้องพระโรงและศาลาคยองฮเวรูไว้ให้ถึงวันนี้
    id:
      title: Titah membangun ulang Gyeongbokgung
      summary: Ibu suri agung menitahkan pembangunan ulang Gyeongbokgung, yang menjadi puing lebih dari 270 tahun sejak invasi Jepang. Proyek yang digerakkan Daewongun itu sangat membebani rakyat, tetapi mewariskan balairung dan Paviliun Gyeonghoeru yang sekarang.
