id: tour-125449
region: gyeonggi
lat: 37.476614
lng: 127.188367
address: 경기도 광주시 남한산성면 남한산성로 731
importance: 3
category: history
placeType: fortress
designation: historic-site
era: joseon
worldHeritageId: 1439
texts:
  ko:
    name: 남한산성
    description: 이 산성은 전쟁이 나면 수도를 대신하도록 만든 곳이어서, 성안에 행궁과 종묘의 신주를 모실 사당까지 갖추었습니다. 신라의 옛 성터에 1624년부터 다시 쌓았고, 곧 시험대에 올랐습니다. 1636년 병자호란이 일어나자 인조는 청나라 군대에 포위된 채 한겨울 47일을 버티다 항복했습니다. 약 12킬로미터의 성벽에는 여러 시대의 축성 기술이 남아 있어 2014년 세계유산이 되었습니다. 소나무 길을 따라 왕이 성을 나선 서문까지 걸으면 서울이 발아래 펼쳐집니다.
  en:
    name: Namhansanseong Fortress
    description: This mountain fortress was an emergency capital, complete with a palace and an ancestral shrine. Rebuilt from 1624 on Silla foundations, it was soon put to the test. During the Qing invasion of 1636, King Injo held out here for forty-seven winter days before surrendering. Its twelve kilometres of walls preserve building techniques from many centuries, earning World Heritage status in 2014. Follow the pine-shaded path to the West Gate, through which the defeated king left, and all of Seoul opens out below you.
  ja:
    name: 南漢山城
    description: この山城は非常時の首都として造られ、城内に行宮や王室の廟まで備えていました。新羅の城跡に1624年から築き直され、ほどなく試練を迎えます。1636年に清が侵攻すると、仁祖は真冬の47日間ここに籠城した末に降伏しました。約12キロの城壁には各時代の築城技術が残り、2014年に世界遺産となりました。松林の道をたどり、敗れた王が城を出た西門まで歩くと、眼下にソウルの街が広がります。
  zh-Hans:
    name: 南汉山城
    description: 这座山城是战时的临时都城，城内连行宫和供奉王室祖先的祠庙都一应俱全。它自1624年起在新罗旧城址上重筑，不久便迎来考验。1636年清军入侵，仁祖在严冬中困守四十七天，最终出城投降。约十二公里长的城墙保留着不同时代的筑城技术，于2014年列入世界遗产。沿着松荫小路走到当年国王出城的西门，整个首尔便铺展在脚下。
  es:
    name: Fortaleza Namhansanseong
    description: Esta fortaleza de montaña era una capital de emergencia, con palacio y santuario ancestral incluidos. Reconstruida desde 1624 sobre cimientos de Silla, pronto fue puesta a prueba. Durante la invasión Qing de 1636, el rey Injo resistió aquí cuarenta y siete días de invierno antes de rendirse. Sus doce kilómetros de murallas conservan técnicas de muchos siglos, por lo que es Patrimonio Mundial desde 2014. Siga el sendero entre pinos hasta la Puerta Oeste, por donde salió el rey vencido, y todo Seúl se abrirá a sus pies.
  pt:
    name: Fortaleza Namhansanseong
    description: Esta fortaleza de montanha era uma capital de emergência, com palácio e santuário ancestral. Reconstruída a partir de 1624 sobre alicerces de Silla, logo foi posta à prova. Na invasão Qing de 1636, o rei Injo resistiu aqui por quarenta e sete dias de inverno antes de se render. Seus doze quilômetros de muralhas preservam técnicas de muitos séculos, o que a tornou Patrimônio Mundial em 2014. Siga a trilha entre pinheiros até o Portão Oeste, por onde saiu o rei vencido, e Seul inteira se abrirá a seus pés.
  vi:
    name: Thành Namhansanseong
    description: Tòa sơn thành này là kinh đô dự phòng thời chiến, có đủ hành cung và miếu thờ tổ tiên hoàng tộc. Được xây lại từ năm 1624 trên nền thành Silla, nơi đây sớm gặp thử thách. Trong cuộc xâm lược của nhà Thanh năm 1636, vua Injo cố thủ bốn mươi bảy ngày giữa mùa đông rồi đầu hàng. Mười hai kilômét tường lưu giữ kỹ thuật xây thành qua nhiều thế kỷ, nhờ đó thành Di sản Thế giới năm 2014. Theo lối thông tới Cổng Tây, nơi nhà vua bại trận rời thành, bạn sẽ thấy cả Seoul trải ra bên dưới.
  th:
    name: ป้อมนัมฮันซันซอง
    description: ป้อมบนภูเขาแห่งนี้เป็นเมืองหลวงสำรองยามศึก มีพร้อมทั้งวังและศาลบรรพกษัตริย์ สร้างใหม่ตั้งแต่ ค.ศ. 1624 บนฐานป้อมสมัยชิลลา และไม่นานก็ถูกทดสอบ ในการรุกรานของราชวงศ์ชิง ค.ศ. 1636 พระเจ้าอินโจทรงต้านทานอยู่สี่สิบเจ็ดวันกลางฤดูหนาวก่อนยอมจำนน กำแพงยาวสิบสองกิโลเมตรรักษาเทคนิคก่อสร้างของหลายศตวรรษไว้ จึงได้เป็นมรดกโลกใน ค.ศ. 2014 เดินตามทางใต้ร่มสนไปถึงประตูตะวันตกที่กษัตริย์ผู้พ่ายแพ้เสด็จออก แล้วจะเห็นโซลทั้งเมืองอยู่เบื้องล่าง
  id:
    name: Benteng Namhansanseong
    description: Benteng gunung ini adalah ibu kota darurat, lengkap dengan istana dan kuil leluhur. Dibangun ulang sejak 1624 di atas fondasi Silla, benteng segera diuji. Dalam invasi Qing tahun 1636, Raja Injo bertahan di sini selama empat puluh tujuh hari musim dingin sebelum menyerah. Temboknya sepanjang dua belas kilometer menyimpan teknik bangunan dari berbagai abad, sehingga menjadi Warisan Dunia pada 2014. Ikuti jalan berpinus ke Gerbang Barat, tempat sang raja yang kalah keluar, dan seluruh Seoul terhampar di bawah.
