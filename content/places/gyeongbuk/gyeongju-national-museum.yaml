id: tour-129778
region: gyeongbuk
lat: 35.83048
lng: 129.22837
address: 경상북도 경주시 일정로 186
importance: 3
category: culture
placeType: museum
texts:
  ko:
    name: 국립경주박물관
    description: 경주의 무덤과 절터, 연못에서 나온 유물이 이곳에 모여 있습니다. 기원전 57년부터 935년까지 이어졌다고 전하는 신라의 역사를 한 번에 볼 수 있어 답사의 첫 장소로 알맞습니다. 신라역사관에서는 나뭇가지와 사슴뿔 모양 장식에 굽은옥을 매단 금관을, 월지관에서는 궁궐 사람들이 쓰던 살림살이를 만납니다. 마당에는 771년에 완성한 약 19톤의 성덕대왕신종이 걸려 있습니다. 구름 위에 무릎 꿇고 향로를 받쳐 든 비천상을 종의 몸통에서 찾아보십시오.
  en:
    name: Gyeongju National Museum
    description: What came out of Gyeongju's tombs, temples and ponds is gathered here, making this a good first stop for understanding Silla, traditionally dated from 57 BCE to 935. The history hall displays gold crowns shaped like branches and antlers and hung with curved jade, while the Wolji hall shows the everyday belongings of the court. Outside hangs the Sacred Bell of King Seongdeok, completed in 771 and weighing about nineteen tonnes. Look on its side for heavenly figures kneeling on clouds with incense burners.
  ja:
    name: 国立慶州博物館
    description: 慶州の古墳や寺跡、池から出土した品々がここに集まっています。紀元前57年から935年まで続いたと伝わる新羅の歴史を見渡せるので、旅の最初に向いています。新羅歴史館には木の枝と鹿の角をかたどり勾玉を下げた金冠が、月池館には宮廷の日用品が並びます。屋外には、771年に完成した重さ約19トンの聖徳大王神鐘が掛かっています。雲の上にひざまずいて香炉をささげる飛天を、鐘の胴に探してみてください。
  zh-Hans:
    name: 国立庆州博物馆
    description: 庆州的古墓、寺址和池塘里出土的文物都汇集于此。新罗相传自公元前57年延续至935年，想了解这段历史，这里很适合作为第一站。新罗历史馆陈列着饰有树枝、鹿角造型并缀满曲玉的金冠，月池馆则展示宫廷的日常器物。庭院里悬挂着771年铸成、重约十九吨的圣德大王神钟。请在钟身上找一找跪在云端、手捧香炉的飞天。
  es:
    name: Museo Nacional de Gyeongju
    description: Aquí se reúne lo hallado en las tumbas, los templos y los estanques de Gyeongju, una buena primera parada para entender Silla, que según la tradición duró del 57 antes de Cristo al 935. La sala de historia exhibe coronas de oro con formas de ramas y astas, cargadas de jades curvos, y la sala Wolji, los enseres de la corte. Fuera cuelga la Campana Sagrada del rey Seongdeok, de 771 y unas diecinueve toneladas. Busque en ella los seres celestiales arrodillados sobre nubes con incensarios.
  pt:
    name: Museu Nacional de Gyeongju
    description: O que saiu dos túmulos, templos e lagos de Gyeongju está reunido aqui, uma boa primeira parada para entender Silla, que segundo a tradição durou de 57 antes de Cristo a 935. A ala de história exibe coroas de ouro em forma de galhos e chifres, com pingentes de jade curvo, e a ala Wolji, os objetos cotidianos da corte. Lá fora pende o Sino Sagrado do Rei Seongdeok, de 771, com cerca de dezenove toneladas. Procure nele os seres celestes ajoelhados em nuvens com incensários.
  vi:
    name: Bảo tàng Quốc gia Gyeongju
    description: Hiện vật từ lăng mộ, chùa và ao hồ của Gyeongju đều quy tụ về đây, nên đây là điểm khởi đầu tốt để hiểu Silla, vương quốc tương truyền kéo dài từ năm 57 trước Công nguyên đến năm 935. Nhà lịch sử trưng bày vương miện vàng hình cành cây và gạc hươu, đính ngọc cong, còn nhà Wolji giới thiệu đồ dùng cung đình. Ngoài sân treo Chuông thiêng của vua Seongdeok, đúc xong năm 771, nặng khoảng mười chín tấn. Hãy tìm trên thân chuông các tiên nhân quỳ trên mây dâng lư hương.
  th:
    name: พิพิธภัณฑสถานแห่งชาติคยองจู
    description: สิ่งที่ขุดพบจากสุสาน วัด และสระน้ำของคยองจูรวมอยู่ที่นี่ จึงเหมาะเป็นจุดแรกในการรู้จักชิลลา ซึ่งตามบันทึกดำรงอยู่ตั้งแต่ 57 ปีก่อนคริสตกาลถึง ค.ศ. 935 อาคารประวัติศาสตร์จัดแสดงมงกุฎทองรูปกิ่งไม้และเขากวางประดับหยกโค้ง ส่วนอาคารวอลจีแสดงข้าวของประจำวันในราชสำนัก ด้านนอกแขวนระฆังศักดิ์สิทธิ์ของพระเจ้าซองด็อก หล่อเสร็จใน ค.ศ. 771 หนักราวสิบเก้าตัน ลองมองหาเทวดาคุกเข่าบนเมฆถือกระถางธูปที่ข้างระฆัง
  id:
    name: Museum Nasional Gyeongju
    description: Temuan dari makam, kuil, dan kolam Gyeongju dihimpun di sini, tempat awal yang tepat untuk memahami Silla, yang menurut tradisi berdiri dari 57 sebelum Masehi hingga 935. Gedung sejarah memamerkan mahkota emas berbentuk ranting dan tanduk rusa berhias giok lengkung, sedangkan gedung Wolji menampilkan perkakas harian istana. Di luar tergantung Lonceng Suci Raja Seongdeok, yang selesai pada 771 dan berbobot sekitar sembilan belas ton. Carilah bidadari yang berlutut di atas awan sambil membawa pedupaan pada sisinya.
