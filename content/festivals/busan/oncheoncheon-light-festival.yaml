id: tour-3434800
region: busan
lat: 35.20594
lng: 129.079017
address: 부산광역시 동래구 온천천로 151
importance: 2
startDate: '2026-12-18'
endDate: '2027-02-10'
texts:
  ko:
    name: 온천천 빛축제
    description: 동래 주민들이 날마다 걷는 온천천 산책로가 겨울밤에는 빛의 길이 됩니다. 물가를 따라 1킬로미터 남짓 이어지는 조형물은 그해의 주제에 맞춰 꾸며지고, 잔잔한 수면에 한 번 더 비칩니다. 도시철도 동래역 바로 아래에서 시작해 찾아가기 쉽습니다. 산책 뒤에는 가까운 동래온천에서 몸을 녹여도 좋습니다.
  en:
    name: Oncheoncheon Light Festival
    description: The streamside path where Dongnae residents take their daily walk becomes a trail of light on winter nights. Glowing sculptures on the theme of the year run for just over a kilometer, doubled in the calm water of Oncheoncheon. The route starts right below Dongnae metro station. Afterward, thaw out at the nearby Dongnae hot springs.
  ja:
    name: 温泉川光祭り
    description: 東莱の人々が毎日歩く温泉川の遊歩道が、冬の夜には光の道になります。その年のテーマに合わせたオブジェが1キロ余り続き、静かな水面にも映ります。都市鉄道の東莱駅の真下から始まるので、行きやすいのも魅力です。散歩のあとは、近くの東莱温泉で体を温めるのもよいでしょう。
  zh-Hans:
    name: 温泉川灯光节
    description: 东莱居民每天散步的温泉川步道，到了冬夜就变成一条光之路。按当年主题设计的灯饰沿岸绵延一公里多，又倒映在平静的水面上。起点就在地铁东莱站下方，十分好找。散完步，还可以去附近的东莱温泉暖暖身子。
  es:
    name: Festival de Luces de Oncheoncheon
    description: El paseo junto al arroyo donde caminan a diario los vecinos de Dongnae se vuelve una senda de luz en las noches de invierno. Las esculturas luminosas, con el tema del año, ocupan algo más de un kilómetro y se reflejan en el Oncheoncheon. La ruta empieza bajo la estación de metro Dongnae. Después, entre en calor en las termas cercanas.
  pt:
    name: Festival de Luzes de Oncheoncheon
    description: O caminho à beira do riacho onde os moradores de Dongnae andam todo dia vira uma trilha de luz nas noites de inverno. As esculturas luminosas, com o tema do ano, seguem por pouco mais de um quilômetro, refletidas no Oncheoncheon. O percurso começa sob a estação de metrô Dongnae. Depois, aqueça-se nas termas ali perto.
  vi:
    name: Lễ hội ánh sáng Oncheoncheon
    description: Lối ven suối nơi người dân Dongnae đi dạo hằng ngày trở thành con đường ánh sáng vào đêm đông. Các mô hình đèn theo chủ đề từng năm kéo dài hơn một ki-lô-mét, soi bóng xuống dòng Oncheoncheon êm ả. Lộ trình bắt đầu ngay dưới ga tàu điện Dongnae. Dạo xong, bạn có thể sưởi ấm ở suối nước nóng Dongnae gần đó.
  th:
    name: เทศกาลแสงไฟอนชอนชอน
    description: ทางเลียบคลองที่ชาวทงแนเดินเล่นทุกวันกลายเป็นถนนแห่งแสงในคืนฤดูหนาว ประติมากรรมไฟตามแนวคิดประจำปีเรียงยาวกว่าหนึ่งกิโลเมตรและสะท้อนบนน้ำนิ่งของคลองอนชอนชอน เส้นทางเริ่มใต้สถานีรถไฟฟ้าทงแนพอดี เดินเสร็จแล้วไปแช่น้ำพุร้อนทงแนที่อยู่ใกล้กันให้หายหนาวได้
  id:
    name: Festival Cahaya Oncheoncheon
    description: Jalur tepi kali tempat warga Dongnae berjalan setiap hari menjadi lorong cahaya pada malam musim dingin. Instalasi lampu bertema tahunan membentang satu kilometer lebih dan terpantul di air Oncheoncheon yang tenang. Rutenya dimulai tepat di bawah stasiun metro Dongnae. Sesudahnya, hangatkan badan di pemandian air panas Dongnae yang tak jauh.
