id: tour-775394
region: seoul
lat: 37.572649
lng: 126.976955
address: 서울특별시 종로구 세종대로 172
importance: 3
category: culture
placeType: landmark
isTop100: true
texts:
  ko:
    name: 광화문광장
    description: 조선 시대에 여섯 중앙 관청이 늘어서 육조거리라 불리던 길입니다. 20세기에는 자동차가 차지했다가 2009년 광장으로 바뀌었고, 지금은 축구 응원부터 촛불 집회까지 시민들이 모이는 자리가 되었습니다. 남쪽 끝에는 이순신 장군이 작은 거북선을 발치에 두고 서 있습니다. 그 뒤로는 세종대왕이 책을 들고 앉아 있고, 앞에 해시계와 측우기 모형이 놓여 있습니다. 여기서 북쪽을 보면 광화문과 궁궐 지붕, 북악산이 차례로 겹칩니다.
  en:
    name: Gwanghwamun Square
    description: In Joseon times, the six government ministries lined this avenue. Traffic took it over in the twentieth century, until it became a square in 2009, and people now gather here for everything from football matches to candlelight protests. Admiral Yi Sun-sin stands at the southern end, a small turtle ship at his feet. Behind him sits King Sejong with a book, along with models of a sundial and a rain gauge. Face north to see the gate, the palace roofs and Bugaksan rising in layers.
  ja:
    name: 光化門広場
    description: 朝鮮時代に六つの中央官庁が並び、六曹通りと呼ばれた道です。20世紀には車道となりましたが、2009年に広場へ生まれ変わり、サッカーの応援からろうそく集会まで、市民が集う場になりました。南端には李舜臣将軍が、足元に小さな亀甲船を置いて立っています。その後ろには書物を手にした世宗大王が座り、前に日時計と雨量計の模型が並びます。北を向くと、光化門、宮殿の屋根、北岳山が順に重なって見えます。
  zh-Hans:
    name: 光化门广场
    description: 朝鲜时代，六大中央官署分列在这条大道两旁。20世纪这里被车流占据，2009年改建为广场，如今从足球助威到烛光集会，市民都在此聚集。南端立着李舜臣将军像，脚下有一艘小小的龟船。他的身后是手持书卷的世宗大王坐像，像前陈列着日晷和测雨器的模型。面朝北方，可以看到光化门、宫殿屋顶和北岳山层层相叠。
  es:
    name: Plaza Gwanghwamun
    description: 'En tiempos de Joseon, los seis ministerios flanqueaban esta avenida. El tráfico la ocupó en el siglo veinte, hasta que en 2009 se convirtió en plaza, y hoy reúne desde aficionados al fútbol hasta protestas con velas. En el extremo sur se alza el almirante Yi Sun-sin, con un pequeño barco tortuga a sus pies. Detrás está sentado el rey Sejong con un libro, junto a réplicas de un reloj de sol y un pluviómetro. Mire al norte: la puerta, los tejados del palacio y el monte Bugaksan se superponen.'
  pt:
    name: Praça Gwanghwamun
    description: 'Na era Joseon, os seis ministérios ladeavam esta avenida. O trânsito a ocupou no século vinte, até que ela virou praça em 2009, e hoje reúne desde torcidas de futebol até protestos à luz de velas. Na ponta sul ergue-se o almirante Yi Sun-sin, com um pequeno navio-tartaruga aos pés. Atrás dele está sentado o rei Sejong com um livro, junto a réplicas de um relógio de sol e de um pluviômetro. Olhe para o norte: o portão, os telhados do palácio e o monte Bugaksan se sobrepõem.'
  vi:
    name: Quảng trường Gwanghwamun
    description: Thời Joseon, sáu bộ của triều đình nằm dọc đại lộ này. Sang thế kỷ 20, xe cộ chiếm chỗ, cho đến khi nơi đây thành quảng trường năm 2009, và nay người dân tụ về cả để cổ vũ bóng đá lẫn thắp nến biểu tình. Đô đốc Yi Sun-sin đứng ở đầu phía nam, dưới chân là chiếc thuyền rùa nhỏ. Phía sau, vua Sejong ngồi cầm sách, cạnh mô hình đồng hồ mặt trời và dụng cụ đo mưa. Hãy nhìn về phía bắc để thấy cổng, mái cung điện và núi Bugaksan nối nhau thành từng lớp.
  th:
    name: จัตุรัสควังฮวามุน
    description: สมัยโชซอน กระทรวงทั้งหกตั้งเรียงสองฝั่งถนนสายนี้ ในศตวรรษที่ 20 รถยนต์เข้ามาครองพื้นที่ จนได้ปรับเป็นจัตุรัสใน ค.ศ. 2009 ปัจจุบันผู้คนมารวมตัวกันตั้งแต่เชียร์ฟุตบอลไปจนถึงจุดเทียนประท้วง ปลายด้านใต้มีรูปแม่ทัพเรืออีซุนชินพร้อมเรือเต่าลำเล็กที่ฐาน ถัดไปคือพระเจ้าเซจงประทับถือหนังสือ มีแบบจำลองนาฬิกาแดดและเครื่องวัดน้ำฝนอยู่ด้านหน้า เมื่อหันไปทางเหนือจะเห็นประตูวัง หลังคาพระราชวัง และเขาพูกักซานซ้อนกันเป็นชั้น
  id:
    name: Alun-alun Gwanghwamun
    description: Pada masa Joseon, enam kementerian berjajar di jalan raya ini. Lalu lintas menguasainya pada abad ke-20, sampai tempat ini dijadikan alun-alun pada 2009, dan kini warga berkumpul untuk menonton sepak bola hingga berunjuk rasa dengan lilin. Laksamana Yi Sun-sin berdiri di ujung selatan, dengan kapal kura-kura kecil di kakinya. Di belakangnya Raja Sejong duduk memegang buku, bersama replika jam matahari dan penakar hujan. Menghadaplah ke utara untuk melihat gerbang, atap istana, dan Gunung Bugaksan tersusun berlapis.
