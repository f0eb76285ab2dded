id: tour-127916
region: chungbuk
lat: 36.4628
lng: 127.4918
address: 충청북도 청주시 상당구 문의면 청남대길 646
importance: 3
category: history
placeType: historic-site
era: modern
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 청남대
    description: 따뜻한 남쪽의 청와대라는 뜻의 청남대는 1983년부터 20년 동안 대통령의 별장이었습니다. 삼엄한 경비 속에 다섯 명의 대통령이 여든여덟 차례 찾아와 쉬면서 국정을 구상했습니다. 2003년 노무현 대통령이 문을 열면서 누구나 들어올 수 있게 되었습니다. 본관에는 당시의 침실과 거실이 가구째 남아 있어 권력자의 사적인 일상을 엿볼 수 있습니다. 옛 골프장을 지나 대청호가 내다보이는 초가정까지 걸어 보시기 바랍니다. 오래 닫혀 있던 물가에는 수달도 삽니다.
  en:
    name: Cheongnamdae Presidential Villa
    description: For twenty years from 1983, this was the presidents' country retreat, its name meaning the Blue House of the south. Five leaders made eighty-eight visits, resting and weighing decisions behind heavy security, until President Roh Moo-hyun opened the gates to everyone in 2003. In the main house, furnished bedrooms and sitting rooms offer a glimpse of their private lives. Walk past the old golf course to the thatched pavilion overlooking Daecheongho Lake. Otters still live along this long-guarded shore.
  ja:
    name: 青南台
    description: 南の青瓦台という意味の青南台は、1983年から20年間、大統領の別荘でした。厳重な警備のもと、五人の大統領が八十八回訪れ、休息しながら国政の構想を練りました。2003年に盧武鉉大統領が開放し、誰でも入れるようになりました。本館には当時の寝室や居間が家具ごと残り、権力者の私生活をうかがえます。かつてのゴルフ場を過ぎ、大清湖を望むわらぶきのあずまやまで歩いてみてください。長く閉ざされていた岸辺にはカワウソもすんでいます。
  zh-Hans:
    name: 青南台
    description: 青南台意为南方的青瓦台，从1983年起的二十年间一直是总统别墅。五位总统在森严的警卫下来过八十八次，一边休养，一边筹划国政。2003年，卢武铉总统把它向公众开放。主楼里的卧室和客厅连同家具保留至今，可以一窥当权者的私人生活。请经过昔日的高尔夫球场，走到眺望大清湖的草亭。这段长期封闭的湖岸，如今还有水獭栖息。
  es:
    name: Residencia Presidencial Cheongnamdae
    description: Durante veinte años, desde 1983, este fue el retiro campestre de los presidentes; su nombre significa la Casa Azul del sur. Cinco mandatarios vinieron ochenta y ocho veces a descansar y meditar decisiones bajo fuerte vigilancia, hasta que Roh Moo-hyun lo abrió al público en 2003. En la casa principal, los dormitorios y salones amueblados dejan entrever su vida privada. Pase junto al antiguo campo de golf hasta el pabellón de paja que mira al lago Daecheongho. En esta orilla, tanto tiempo vedada, aún viven nutrias.
  pt:
    name: Residência Presidencial Cheongnamdae
    description: Por vinte anos, a partir de 1983, esta foi a casa de campo dos presidentes; o nome significa a Casa Azul do sul. Cinco governantes vieram oitenta e oito vezes descansar e ponderar decisões sob forte segurança, até que Roh Moo-hyun abriu os portões ao público em 2003. Na casa principal, quartos e salas mobiliados revelam um pouco da vida privada deles. Passe pelo antigo campo de golfe até o pavilhão de palha com vista para o lago Daecheongho. Nesta margem, por tanto tempo vigiada, ainda vivem lontras.
  vi:
    name: Biệt thự tổng thống Cheongnamdae
    description: Trong hai mươi năm kể từ 1983, đây là nơi nghỉ dưỡng của các tổng thống, với cái tên nghĩa là Nhà Xanh phương nam. Năm vị đã đến tám mươi tám lần để nghỉ ngơi và suy tính việc nước dưới sự canh phòng nghiêm ngặt, cho đến khi Tổng thống Roh Moo-hyun mở cửa cho công chúng năm 2003. Phòng ngủ và phòng khách còn nguyên nội thất hé lộ đời tư của họ. Hãy đi qua sân golf cũ đến chòi tranh nhìn ra hồ Daecheongho. Bờ hồ từng khép kín này vẫn có rái cá sinh sống.
  th:
    name: บ้านพักประธานาธิบดีช็องนัมแด
    description: ช็องนัมแดแปลว่าทำเนียบสีน้ำเงินแห่งแดนใต้ และเป็นบ้านพักตากอากาศของประธานาธิบดีนานยี่สิบปีนับจาก ค.ศ. 1983 ผู้นำห้าคนมาพักและตรึกตรองงานบ้านเมืองรวมแปดสิบแปดครั้งภายใต้การอารักขาเข้มงวด จนประธานาธิบดีโนมูฮย็อนเปิดให้ประชาชนเข้าชมใน ค.ศ. 2003 ห้องนอนและห้องนั่งเล่นในอาคารหลักยังมีเครื่องเรือนให้เห็นชีวิตส่วนตัวของพวกเขา ลองเดินผ่านสนามกอล์ฟเก่าไปยังศาลามุงฟางริมทะเลสาบแทช็องโฮ ชายฝั่งที่เคยหวงห้ามนี้ยังมีนากอาศัยอยู่
  id:
    name: Vila Kepresidenan Cheongnamdae
    description: Selama dua puluh tahun sejak 1983, inilah tempat peristirahatan presiden; namanya berarti Gedung Biru di selatan. Lima pemimpin datang delapan puluh delapan kali untuk beristirahat dan menimbang keputusan di bawah penjagaan ketat, sampai Presiden Roh Moo-hyun membukanya untuk umum pada 2003. Kamar tidur dan ruang duduk berperabot di gedung utama memperlihatkan kehidupan pribadi mereka. Berjalanlah melewati bekas lapangan golf menuju paviliun jerami yang menghadap Danau Daecheongho. Berang-berang masih hidup di tepian yang lama tertutup ini.
