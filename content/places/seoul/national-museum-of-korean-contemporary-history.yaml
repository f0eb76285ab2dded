id: tour-1849416
region: seoul
lat: 37.57408
lng: 126.97756
address: 서울특별시 종로구 세종대로 198
importance: 2
category: culture
placeType: museum
texts:
  ko:
    name: 대한민국역사박물관
    description: 식민 지배와 전쟁을 겪은 나라가 어떻게 오늘의 모습이 되었는지 궁금하다면 이곳에서 시작하십시오. 옛 정부 청사를 고쳐 2012년에 문을 연 한국 최초의 국립 근현대사 박물관입니다. 전시는 19세기 말의 개항에서 독립운동과 분단, 산업화와 민주화로 이어집니다. 공식 문서 곁에 교과서와 가전제품, 선거 벽보 같은 생활의 물건이 놓여 있어, 어른들이 아이에게 자기 기억을 들려주곤 합니다. 마지막에는 옥상 정원에 올라 경복궁과 북악산을 한눈에 담아 보십시오.
  en:
    name: National Museum of Korean Contemporary History
    description: How did a colonized, war-torn country become the Korea around you? This museum, opened in a former government building in 2012, is the first national one devoted to that question. Its story runs from the opening of the ports in the late nineteenth century through the independence struggle, division, industrialization and democracy. Schoolbooks, appliances and election posters sit beside official documents, prompting older visitors to share their memories with children. Finish on the roof garden, where all of Gyeongbokgung lies before you, backed by Bugaksan.
  ja:
    name: 大韓民国歴史博物館
    description: 植民地支配と戦争を経た国は、どのようにして今の姿になったのでしょうか。旧政府庁舎を改装して2012年に開館した、韓国初の国立近現代史博物館です。展示は19世紀末の開港から、独立運動、分断、産業化、民主化へと続きます。公文書の隣に教科書や家電、選挙ポスターが並び、年配の人が子どもに思い出を語る姿も見られます。最後は屋上庭園へどうぞ。北岳山を背にした景福宮の全景が広がります。
  zh-Hans:
    name: 大韩民国历史博物馆
    description: 一个经历过殖民统治和战争的国家，是怎样变成今天的韩国的？这座2012年由旧政府大楼改建而成的博物馆，是韩国第一座国立近现代史博物馆。展览从19世纪末的开港讲起，历经独立运动、南北分裂、工业化和民主化。官方文件旁摆着课本、家电和选举海报，常引得长辈向孩子讲起往事。最后请登上屋顶花园，背靠北岳山的景福宫尽收眼底。
  es:
    name: Museo Nacional de Historia Contemporánea de Corea
    description: '¿Cómo llegó un país colonizado y arrasado por la guerra a ser la Corea de hoy? Este museo, abierto en 2012 en un antiguo edificio del Gobierno, es el primero nacional dedicado a esa pregunta. Su relato va de la apertura de los puertos, a finales del siglo diecinueve, a la lucha por la independencia, la división, la industrialización y la democracia. Junto a los documentos oficiales hay libros escolares, electrodomésticos y carteles electorales que despiertan los recuerdos de los mayores. Termine en la azotea, con todo Gyeongbokgung y el Bugaksan delante.'
  pt:
    name: Museu Nacional de História Contemporânea da Coreia
    description: Como um país colonizado e devastado pela guerra se tornou a Coreia de hoje? Este museu, aberto em 2012 num antigo prédio do governo, é o primeiro de âmbito nacional dedicado a essa pergunta. A narrativa vai da abertura dos portos, no fim do século dezenove, à luta pela independência, à divisão, à industrialização e à democracia. Ao lado de documentos oficiais, livros escolares, eletrodomésticos e cartazes eleitorais despertam as lembranças dos mais velhos. Termine no jardim da cobertura, com Gyeongbokgung inteiro e o Bugaksan à sua frente.
  vi:
    name: Bảo tàng Lịch sử Đương đại Quốc gia Hàn Quốc
    description: Một đất nước từng bị đô hộ và tàn phá bởi chiến tranh đã trở thành Hàn Quốc hôm nay như thế nào? Mở cửa năm 2012 trong một công sở cũ, đây là bảo tàng quốc gia đầu tiên dành cho câu hỏi ấy. Câu chuyện đi từ thời mở cảng cuối thế kỷ 19 qua đấu tranh độc lập, chia cắt, công nghiệp hóa và dân chủ hóa. Sách giáo khoa, đồ gia dụng, áp phích bầu cử đặt cạnh văn kiện chính thức, khiến người lớn tuổi kể lại ký ức cho con cháu. Cuối cùng, hãy lên vườn sân thượng ngắm trọn Gyeongbokgung tựa vào núi Bugaksan.
  th:
    name: พิพิธภัณฑ์ประวัติศาสตร์ร่วมสมัยแห่งชาติเกาหลี
    description: ประเทศที่เคยเป็นอาณานิคมและบอบช้ำจากสงครามกลายเป็นเกาหลีวันนี้ได้อย่างไร พิพิธภัณฑ์ซึ่งเปิดในอาคารราชการเก่าเมื่อ ค.ศ. 2012 เป็นพิพิธภัณฑ์แห่งชาติแห่งแรกที่ตอบคำถามนี้ เรื่องราวเริ่มจากการเปิดเมืองท่าปลายศตวรรษที่ 19 ผ่านการต่อสู้เพื่อเอกราช การแบ่งประเทศ การพัฒนาอุตสาหกรรม และประชาธิปไตย แบบเรียน เครื่องใช้ไฟฟ้า และโปสเตอร์เลือกตั้งวางข้างเอกสารทางการ ชวนให้ผู้ใหญ่เล่าความหลังแก่ลูกหลาน ปิดท้ายที่สวนดาดฟ้าซึ่งเห็นคยองบกกุงทั้งวังและเขาพูกักซาน
  id:
    name: Museum Nasional Sejarah Kontemporer Korea
    description: Bagaimana negeri yang pernah dijajah dan hancur oleh perang menjadi Korea masa kini? Dibuka pada 2012 di bekas gedung pemerintah, inilah museum nasional pertama yang membahas pertanyaan itu. Kisahnya berawal dari pembukaan pelabuhan pada akhir abad ke-19, lalu perjuangan kemerdekaan, pembagian negara, industrialisasi, dan demokrasi. Buku sekolah, peralatan rumah, dan poster pemilu dipajang di samping dokumen resmi, memancing pengunjung tua berbagi kenangan dengan anak-anak. Akhiri di taman atap, tempat seluruh Gyeongbokgung terhampar dengan latar Bugaksan.
