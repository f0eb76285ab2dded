id: tour-126747
region: seoul
lat: 37.559778
lng: 126.993287
address: 서울특별시 중구 퇴계로34길 28
importance: 2
category: culture
placeType: village
petPolicy: partial
closedWeekdays: [monday]
texts:
  ko:
    name: 남산골한옥마을
    description: 골목에서 담장만 보던 한옥의 안마당까지 들어가 볼 수 있는 곳입니다. 군부대가 있던 남산 기슭에 서울 곳곳의 옛집 다섯 채를 옮기거나 다시 지어 1998년에 열었습니다. 경복궁 중건에 참여한 목수의 집부터 무관의 집, 황후 친정의 재실까지 주인의 신분이 다양합니다. 겨울을 위한 온돌방과 여름을 위한 대청마루가 한 지붕 아래 놓인 모습을 보십시오. 연못과 계곡을 지나 정원 꼭대기에 오르면 1994년에 묻어 400년 뒤에 열 타임캡슐이 있습니다.
  en:
    name: Namsangol Hanok Village
    description: Here you can enter the kind of courtyards that elsewhere hide behind walls. Five old houses from around Seoul were moved or recreated on this former military site below Namsan, opening in 1998. Their owners ranged from a master carpenter who worked on Gyeongbokgung to an army officer and an empress's family. Notice how heated rooms for winter and open wooden halls for summer share one roof. Above the pond and stream lies a time capsule, buried in 1994 to be opened four hundred years later.
  ja:
    name: 南山コル韓屋村
    description: よそでは塀に隠れている韓屋の中庭に、ここでは入ることができます。軍の敷地だった南山の麓にソウル各地の古い家五棟を移築、再現し、1998年に公開されました。持ち主は、景福宮の再建に携わった棟梁から武官、皇后の実家までさまざまです。冬のためのオンドル部屋と夏のための板の間が、一つ屋根の下にある造りをご覧ください。池と小川の先の高台には、1994年に埋められ、400年後に開かれるタイムカプセルがあります。
  zh-Hans:
    name: 南山谷韩屋村
    description: 别处藏在围墙后的韩屋庭院，在这里都可以走进去。南山脚下的这片土地原是军队驻地，首尔各处的五座老宅被迁建或复原于此，1998年对外开放。屋主身份各异，有参与重建景福宫的大木匠，有武官，也有皇后的娘家。请留意过冬用的暖炕房和消夏用的木厅堂如何同处一个屋檐下。走过池塘和溪流，高处埋着1994年封存、四百年后才开启的时间胶囊。
  es:
    name: Aldea Hanok de Namsangol
    description: Aquí puede entrar en patios que en otros lugares quedan ocultos tras los muros. Cinco casas antiguas de Seúl se trasladaron o recrearon en este antiguo recinto militar al pie del Namsan, abierto en 1998. Entre sus dueños hubo un maestro carpintero que trabajó en Gyeongbokgung, un oficial y la familia de una emperatriz. Observe cómo conviven bajo un techo cuartos de suelo caliente para el invierno y salas abiertas de madera para el verano. Más arriba del estanque hay una cápsula del tiempo, enterrada en 1994 para abrirse cuatrocientos años después.
  pt:
    name: Vila Hanok de Namsangol
    description: Aqui você pode entrar em pátios que, em outros lugares, ficam escondidos atrás de muros. Cinco casas antigas de Seul foram transferidas ou recriadas nesta antiga área militar ao pé do Namsan, aberta em 1998. Entre os donos havia um mestre carpinteiro que trabalhou em Gyeongbokgung, um oficial e a família de uma imperatriz. Repare como quartos de piso aquecido, para o inverno, e salas abertas de madeira, para o verão, dividem o mesmo teto. Acima do lago há uma cápsula do tempo, enterrada em 1994 para ser aberta quatrocentos anos depois.
  vi:
    name: Làng hanok Namsangol
    description: Ở đây bạn được bước vào những khoảng sân mà nơi khác giấu sau tường. Năm ngôi nhà cổ khắp Seoul được dời về hoặc dựng lại trên khu quân sự cũ dưới chân Namsan, mở cửa năm 1998. Chủ nhân của chúng có người là thợ cả từng xây Gyeongbokgung, có võ quan và cả gia đình một hoàng hậu. Hãy để ý phòng sàn sưởi cho mùa đông và gian sàn gỗ thoáng cho mùa hè cùng chung một mái. Phía trên hồ và suối là hộp thời gian chôn năm 1994, sẽ mở sau bốn trăm năm.
  th:
    name: หมู่บ้านนัมซานกลฮันอก
    description: ที่นี่คุณเดินเข้าลานบ้านฮันอกซึ่งที่อื่นซ่อนอยู่หลังกำแพงได้ บ้านเก่าห้าหลังจากทั่วโซลถูกย้ายมาหรือสร้างใหม่บนอดีตเขตทหารเชิงเขานัมซาน และเปิดใน ค.ศ. 1998 เจ้าของมีตั้งแต่นายช่างไม้ที่ร่วมสร้างคยองบกกุง นายทหาร ไปจนถึงครอบครัวของจักรพรรดินี ลองสังเกตห้องพื้นอุ่นสำหรับฤดูหนาวกับโถงไม้โปร่งสำหรับฤดูร้อนที่อยู่ใต้หลังคาเดียวกัน เหนือสระและลำธารขึ้นไปมีแคปซูลเวลาที่ฝังใน ค.ศ. 1994 เพื่อเปิดในอีกสี่ร้อยปี
  id:
    name: Desa Hanok Namsangol
    description: Di sini Anda dapat memasuki halaman yang di tempat lain tersembunyi di balik tembok. Lima rumah tua dari berbagai penjuru Seoul dipindahkan atau dibangun ulang di bekas lahan militer di kaki Namsan ini, yang dibuka pada 1998. Pemiliknya beragam, dari kepala tukang kayu Gyeongbokgung hingga perwira dan keluarga permaisuri. Perhatikan kamar berlantai hangat untuk musim dingin dan ruang kayu terbuka untuk musim panas di bawah satu atap. Di atas kolam dan sungai kecil terdapat kapsul waktu, dikubur pada 1994 untuk dibuka empat ratus tahun kemudian.
