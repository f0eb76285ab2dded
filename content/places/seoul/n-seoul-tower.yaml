id: tour-126535
region: seoul
lat: 37.551055
lng: 126.987882
address: 서울특별시 용산구 남산공원길 105
importance: 3
category: culture
placeType: landmark
era: modern
isTop100: true
texts:
  ko:
    name: 남산서울타워
    description: 서울에서 길을 잃으면 남산 위의 이 탑을 찾으면 됩니다. 한국 최초의 종합 전파탑으로 세워졌고, 1980년부터 전망대를 일반에 열었습니다. 북쪽으로는 산에 안긴 궁궐과 옛 도심이, 남쪽으로는 한강과 강남의 빌딩들이 보여 도시가 자라 온 방향을 한눈에 읽을 수 있습니다. 탑 아래 난간에는 연인들이 채운 자물쇠가 빼곡합니다. 그 가까이 복원된 봉수대 다섯 기는 전파가 없던 시절에도 이 산이 불과 연기로 소식을 받았음을 알려 줍니다.
  en:
    name: N Seoul Tower
    description: "If you lose your bearings in Seoul, look for this tower on Namsan. Built as Korea's first combined broadcasting tower, it opened its observatory to the public in 1980. The view explains how the city grew: palaces and the old centre lie north against the mountains, while the Han River and Gangnam spread south. Couples' padlocks crowd the railings below. Nearby, five restored beacon chimneys recall that long before radio, this summit received news by fire and smoke."
  ja:
    name: Nソウルタワー
    description: ソウルで方角が分からなくなったら、南山の上のこの塔を探してください。韓国初の総合電波塔として建てられ、1980年に展望台が一般公開されました。北には山を背にした宮殿と旧市街、南には漢江と江南が広がり、都市の成長の跡がひと目で分かります。塔の下の手すりは、恋人たちが掛けた南京錠でいっぱいです。近くに復元された五基の烽火台は、電波のない時代にも、この山頂が火と煙で知らせを受けていたことを伝えています。
  zh-Hans:
    name: N首尔塔
    description: 在首尔辨不清方向时，找一找南山上的这座塔就行。它是韩国第一座综合广播电视塔，观景台于1980年向公众开放。登高一望，城市的成长脉络清晰可见：北面是背靠群山的宫殿与老城，南面是汉江和江南。塔下的栏杆上挂满了情侣留下的同心锁。附近复原的五座烽火台则提醒人们，早在无线电出现之前，这座山顶就已靠火光与烟雾接收消息。
  es:
    name: Torre N de Seúl
    description: 'Si se desorienta en Seúl, busque esta torre sobre el monte Namsan. Construida como la primera torre integrada de radio y televisión del país, abrió su mirador al público en 1980. La vista explica cómo creció la ciudad: al norte, los palacios y el casco antiguo contra las montañas; al sur, el río Han y Gangnam. Abajo, los candados de las parejas cubren las barandillas. Cerca, cinco almenaras restauradas recuerdan que, mucho antes de la radio, esta cima recibía noticias mediante fuego y humo.'
  pt:
    name: Torre N de Seul
    description: 'Se você se desorientar em Seul, procure esta torre no monte Namsan. Construída como a primeira torre integrada de rádio e televisão do país, abriu seu mirante ao público em 1980. A vista explica como a cidade cresceu: ao norte, os palácios e o centro antigo junto às montanhas; ao sul, o rio Han e Gangnam. Embaixo, cadeados de casais cobrem as grades. Perto dali, cinco chaminés de sinalização restauradas lembram que, muito antes do rádio, este cume recebia notícias por fogo e fumaça.'
  vi:
    name: Tháp N Seoul
    description: 'Nếu mất phương hướng ở Seoul, hãy tìm ngọn tháp trên núi Namsan này. Là tháp phát sóng tổng hợp đầu tiên của Hàn Quốc, tháp mở đài quan sát cho công chúng năm 1980. Khung cảnh cho thấy thành phố đã lớn lên ra sao: phía bắc là các cung điện và khu trung tâm cũ tựa vào núi, phía nam là sông Hàn và Gangnam. Lan can dưới chân tháp treo kín ổ khóa của các đôi tình nhân. Gần đó, năm ụ phong hỏa được phục dựng nhắc rằng từ rất lâu trước sóng vô tuyến, đỉnh núi đã nhận tin bằng lửa và khói.'
  th:
    name: เอ็นโซลทาวเวอร์
    description: หากหลงทิศในโซล ให้มองหาหอคอยบนเขานัมซานแห่งนี้ ที่นี่สร้างขึ้นเป็นหอส่งสัญญาณรวมแห่งแรกของเกาหลี และเปิดจุดชมวิวแก่ประชาชนใน ค.ศ. 1980 ทิวทัศน์บอกเล่าการเติบโตของเมือง ทางเหนือคือพระราชวังและเมืองเก่าที่อิงภูเขา ส่วนทางใต้คือแม่น้ำฮันและคังนัม ราวระเบียงด้านล่างเต็มไปด้วยแม่กุญแจของคู่รัก ใกล้กันมีปล่องสัญญาณไฟห้าปล่องที่บูรณะขึ้นใหม่ เตือนให้รู้ว่านานก่อนยุควิทยุ ยอดเขานี้รับข่าวสารด้วยไฟและควัน
  id:
    name: Menara N Seoul
    description: 'Jika kehilangan arah di Seoul, carilah menara di puncak Namsan ini. Dibangun sebagai menara siaran terpadu pertama di Korea, dek pandangnya dibuka untuk umum pada 1980. Pemandangannya menjelaskan pertumbuhan kota: istana dan pusat kota lama bersandar pada pegunungan di utara, sedangkan Sungai Han dan Gangnam terhampar di selatan. Gembok para pasangan memenuhi pagar di bawah. Tak jauh dari situ, lima cerobong suar yang dipugar mengingatkan bahwa jauh sebelum ada radio, puncak ini menerima kabar lewat api dan asap.'
