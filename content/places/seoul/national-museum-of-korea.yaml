id: tour-129703
region: seoul
lat: 37.521117
lng: 126.979112
address: 서울특별시 용산구 서빙고로 137
importance: 3
category: culture
placeType: museum
isTop100: true
texts:
  ko:
    name: 국립중앙박물관
    description: 구석기 시대 주먹도끼에서 신라 금관, 고려청자까지 한국의 긴 역사가 한 지붕 아래 모여 있습니다. 2005년 용산으로 옮겨 온 박물관은 건물 한가운데를 비워 남산을 액자처럼 담아냅니다. 하루에 다 보기는 어려우니 두 곳만은 기억하십시오. 중앙 통로 끝에는 일본으로 반출되었다가 돌아온 대리석 탑, 경천사 십층석탑이 서 있습니다. 위층 사유의 방에서는 금동 반가사유상 두 점이 뺨에 손가락을 댄 채 옅은 미소를 짓고 있습니다.
  en:
    name: National Museum of Korea
    description: From Stone Age hand axes to Silla gold crowns and Goryeo celadon, Korea's long history is gathered under one roof. The museum moved to Yongsan in 2005, and the great opening in its middle frames Namsan like a picture. You cannot see everything in a day, so remember two stops. The main corridor leads to the ten-storey marble Gyeongcheonsa pagoda, once taken to Japan and later returned. Upstairs, in the Room of Quiet Contemplation, two gilt bronze bodhisattvas sit faintly smiling, fingers touching their cheeks.
  ja:
    name: 国立中央博物館
    description: 旧石器時代の握斧から新羅の金冠、高麗青磁まで、韓国の長い歴史が一つ屋根の下に集まっています。2005年に龍山へ移転した建物は、中央の大きな開口部が南山を額縁のように切り取ります。一日では見きれないので、二か所だけは覚えておいてください。中央通路の先には、日本へ持ち出された後に返還された大理石の敬天寺十層石塔が立ちます。上の階の思惟の部屋では、二体の金銅半跏思惟像が頬に指を当て、かすかにほほ笑んでいます。
  zh-Hans:
    name: 国立中央博物馆
    description: 从旧石器时代的手斧，到新罗金冠和高丽青瓷，韩国漫长的历史汇聚在同一屋檐下。博物馆于2005年迁至龙山，建筑中央的巨大开口像画框一样框住南山。一天看不完所有展品，请记住两处。中央通道的尽头矗立着大理石造的敬天寺十层石塔，它曾被运往日本，后来才归还。楼上的思惟之房里，两尊金铜半跏思惟像手指轻触脸颊，带着淡淡的微笑。
  es:
    name: Museo Nacional de Corea
    description: De las hachas paleolíticas a las coronas de oro de Silla y el celadón de Goryeo, la historia coreana se reúne bajo un techo. El museo se trasladó a Yongsan en 2005, y su gran abertura central enmarca el monte Namsan. Un día no basta, así que recuerde dos paradas. El corredor principal lleva a la pagoda de mármol de Gyeongcheonsa, de diez pisos, llevada a Japón y luego devuelta. Arriba, en la Sala de la Contemplación, dos bodhisattvas de bronce dorado sonríen levemente con los dedos en la mejilla.
  pt:
    name: Museu Nacional da Coreia
    description: Dos machados paleolíticos às coroas de ouro de Silla e ao celadon de Goryeo, a história coreana se reúne sob um só teto. O museu mudou-se para Yongsan em 2005, e seu grande vão central emoldura o monte Namsan. Um dia não basta, então guarde duas paradas. O corredor principal leva ao pagode de mármore de Gyeongcheonsa, de dez andares, levado ao Japão e depois devolvido. No andar de cima, na Sala da Contemplação, dois bodisatvas de bronze dourado sorriem de leve, com os dedos na face.
  vi:
    name: Bảo tàng Quốc gia Hàn Quốc
    description: Từ rìu tay thời đồ đá đến vương miện vàng Silla và gốm men ngọc Goryeo, lịch sử lâu dài của Hàn Quốc hội tụ dưới một mái nhà. Bảo tàng dời về Yongsan năm 2005, với khoảng trống lớn ở giữa đóng khung núi Namsan như bức tranh. Một ngày không đủ xem hết, nên hãy nhớ hai điểm dừng. Hành lang chính dẫn tới tháp cẩm thạch mười tầng của chùa Gyeongcheonsa, từng bị đưa sang Nhật rồi được trả lại. Trên lầu, trong Phòng Tư duy, hai pho bồ tát bằng đồng mạ vàng khẽ mỉm cười, ngón tay chạm má.
  th:
    name: พิพิธภัณฑสถานแห่งชาติเกาหลี
    description: ตั้งแต่ขวานมือยุคหิน มงกุฎทองของชิลลา ไปจนถึงศิลาดลโครยอ ประวัติศาสตร์อันยาวนานของเกาหลีรวมอยู่ใต้หลังคาเดียว พิพิธภัณฑ์ย้ายมายงซานใน ค.ศ. 2005 ช่องเปิดใหญ่กลางอาคารล้อมเขานัมซานไว้ราวกรอบรูป วันเดียวคงชมไม่ครบ จึงขอให้จำไว้สองจุด โถงทางเดินหลักนำไปสู่เจดีย์หินอ่อนสิบชั้นวัดคยองชอนซา ซึ่งเคยถูกนำไปญี่ปุ่นและได้คืนมาภายหลัง ส่วนชั้นบนในห้องแห่งการครุ่นคิด มีพระโพธิสัตว์สำริดกะไหล่ทองสององค์นั่งแตะนิ้วที่แก้มพร้อมรอยยิ้มบาง ๆ
  id:
    name: Museum Nasional Korea
    description: Dari kapak genggam Zaman Batu hingga mahkota emas Silla dan seladon Goryeo, sejarah panjang Korea terhimpun di bawah satu atap. Museum ini pindah ke Yongsan pada 2005, dan bukaan besar di tengahnya membingkai Namsan bak lukisan. Sehari tidak cukup, jadi ingatlah dua perhentian. Lorong utama menuju pagoda marmer sepuluh tingkat dari Gyeongcheonsa, yang pernah dibawa ke Jepang lalu dikembalikan. Di lantai atas, dalam Ruang Perenungan, dua bodhisatwa perunggu bersepuh emas duduk tersenyum tipis dengan jari menyentuh pipi.
