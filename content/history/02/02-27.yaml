- id: 1876-treaty-of-ganghwa
  year: 1876
  calendar: gregorian
  lunarDate: { year: 1876, month: 2, day: 3 }
  placeIds: [tour-128820]
  source:
    dataset: annals
    reference: wza_11302003_001
  texts:
    ko:
      title: 강화도 조약
      summary: 조선이 일본 군함의 위협 속에 첫 근대 조약을 맺어 세 항구를 열고 치외법권을 인정했습니다. 조약이 조인된 강화 연무당은 사라지고 지금은 그 터에 비석이 서 있습니다.
    en:
      title: The Treaty of Ganghwa
      summary: Under the threat of Japanese warships, Joseon signed its first modern treaty, agreeing to open three ports and to exempt Japanese residents from Korean law. A memorial stone marks the site of Yeonmudang, the drill hall on Ganghwado where it was signed.
    ja:
      title: 江華島条約
      summary: 朝鮮は日本の軍艦の圧力のもとで初の近代的条約を結び、三つの港の開港と治外法権を認めました。調印の場となった江華島の錬武堂は失われ、いまは跡地に碑が立っています。
    zh-Hans:
      title: 江华岛条约
      summary: 在日本军舰的威胁下，朝鲜签订了第一个近代条约，同意开放三个港口并承认治外法权。签约地江华岛炼武堂已不复存在，原址立有石碑。
    es:
      title: El Tratado de Ganghwa
      summary: Bajo la amenaza de buques japoneses, Joseon firmó su primer tratado moderno, que abría tres puertos y eximía a los japoneses de la ley coreana. Una estela señala el solar de Yeonmudang, la sala de instrucción de Ganghwado donde se firmó.
    pt:
      title: O Tratado de Ganghwa
      summary: Sob a ameaça de navios japoneses, Joseon assinou seu primeiro tratado moderno, que abria três portos e isentava os japoneses da lei coreana. Um marco indica o local de Yeonmudang, o salão de treino em Ganghwado onde ele foi assinado.
    vi:
      title: Hiệp ước Ganghwa
      summary: Dưới sự đe dọa của tàu chiến Nhật, Joseon ký hiệp ước cận đại đầu tiên, chấp nhận mở ba cảng và cho người Nhật quyền lãnh sự tài phán. Một tấm bia đánh dấu nền Yeonmudang trên đảo Ganghwado, nơi diễn ra lễ ký.
    th:
      title: สนธิสัญญาคังฮวา
      summary: ภายใต้การคุกคามของเรือรบญี่ปุ่น โชซอนลงนามสนธิสัญญาสมัยใหม่ฉบับแรก ยอมเปิดท่าเรือสามแห่งและให้สิทธิสภาพนอกอาณาเขต ปัจจุบันมีศิลาอนุสรณ์ตรงที่ตั้งหอยอนมูดังบนเกาะคังฮวาโดซึ่งใช้ลงนาม
    id:
      title: Perjanjian Ganghwa
      summary: Di bawah ancaman kapal perang Jepang, Joseon meneken perjanjian modern pertamanya, yang membuka tiga pelabuhan dan membebaskan warga Jepang dari hukum Korea. Batu peringatan menandai bekas Yeonmudang, balai latihan di Ganghwado tempat penandatanganannya.
- id: 1584-yi-i-dies
  year: 1584
  calendar: gregorian
  lunarDate: { year: 1584, month: 1, day: 16 }
  placeIds: [tour-129784]
  source:
    dataset: annals
    reference: wna_11701016_001
  texts:
    ko:
      title: 율곡 이이 별세
      summary: 세금과 국방의 개혁을 주장한 학자이자 정치가 율곡 이이가 서울에서 세상을 떠났습니다. 오천 원권에는 그의 얼굴과 함께 그가 태어난 강릉 오죽헌이 그려져 있습니다.
    en:
      title: The scholar Yi I dies
      summary: Yi I, the philosopher and statesman known as Yulgok who pressed for reform of taxes and defence, died in Seoul. The 5,000 won note shows his portrait together with Ojukheon, the house in Gangneung where he was born.
    ja:
      title: 李珥が死去
      summary: 税制と国防の改革を訴えた学者で政治家の栗谷李珥が、都で亡くなりました。五千ウォン紙幣には、その肖像とともに生家である江陵の烏竹軒が描かれています。
    zh-Hans:
      title: 栗谷李珥逝世
      summary: 主张改革税制和国防的学者、政治家栗谷李珥在汉城去世。五千韩元纸币上印着他的肖像，以及他的出生地江陵乌竹轩。
    es:
      title: Muere el erudito Yi I
      summary: Yi I, el filósofo y estadista conocido como Yulgok, que reclamó reformas fiscales y de defensa, murió en Seúl. El billete de cinco mil wones muestra su retrato junto a Ojukheon, la casa de Gangneung donde nació.
    pt:
      title: Morre o erudito Yi I
      summary: Yi I, o filósofo e estadista conhecido como Yulgok, que defendeu reformas nos impostos e na defesa, morreu em Seul. A nota de cinco mil wons traz seu retrato ao lado de Ojukheon, a casa em Gangneung onde nasceu.
    vi:
      title: Học giả Yi I qua đời
      summary: Yi I, hiệu Yulgok, nhà tư tưởng và chính khách kêu gọi cải cách thuế khóa và quốc phòng, qua đời ở Seoul. Tờ năm nghìn won in chân dung ông cùng Ojukheon, ngôi nhà ở Gangneung nơi ông sinh ra.
    th:
      title: ปราชญ์อีอีถึงแก่กรรม
      summary: อีอี หรือยุลกก นักปรัชญาและรัฐบุรุษผู้ผลักดันการปฏิรูปภาษีและการป้องกันประเทศ ถึงแก่กรรมที่โซล ธนบัตรห้าพันวอนมีภาพของเขาคู่กับโอจุกฮอน บ้านเกิดของเขาในคังนึง
    id:
      title: Cendekiawan Yi I wafat
      summary: Yi I, filsuf dan negarawan bergelar Yulgok yang mendesak pembaruan pajak dan pertahanan, wafat di Seoul. Uang lima ribu won memuat potretnya bersama Ojukheon, rumah kelahirannya di Gangneung.
