id: tour-2815446
region: daegu
lat: 36.095558
lng: 128.686011
address: 대구광역시 군위군 부계면 치산효령로 1150
importance: 2
category: nature
placeType: garden
isTop100: true
texts:
  ko:
    name: 사유원
    description: 사유원은 생각하는 정원이라는 뜻입니다. 한 철강 기업인이 나라 밖으로 팔려 가던 늙은 모과나무를 사들인 일에서 시작되어, 팔공산을 마주 보는 산자락 전체가 수목원이 되었습니다. 수백 년 묵은 모과나무 108그루가 선 뜰이 그 중심입니다. 숲길 곳곳에는 포르투갈의 알바루 시자와 한국의 승효상이 설계한 건축물이 몸을 낮추고 있습니다. 시자의 소요헌에서는 빈 콘크리트 통로에 떨어지는 빛을 지켜보십시오. 오르내림이 많으니 시간을 넉넉히 잡는 것이 좋습니다.
  en:
    name: Sayuwon Garden
    description: Sayuwon means a garden for thinking. It began when a steel executive bought some ancient quince trees that were about to be shipped abroad, and grew into an arboretum covering a hillside opposite Palgongsan. At its centre stand 108 quinces, centuries old. Buildings by the Portuguese architect Álvaro Siza and Korea's Seung Hyo-sang lie half hidden along the forest paths. In Siza's Soyoheon pavilion, watch daylight fall into the bare concrete passages. There is plenty of climbing, so allow several unhurried hours.
  ja:
    name: 思惟園
    description: 思惟園とは「考える庭」という意味です。鉄鋼会社の経営者が、国外へ運ばれかけていたカリンの古木を買い取ったことに始まり、八公山と向き合う山の斜面全体が樹木園になりました。中心には樹齢数百年のカリン108本が立ちます。森の道には、ポルトガルのアルヴァロ・シザと韓国の承孝相が設計した建築がひそんでいます。シザの逍遥軒では、コンクリートの通路に落ちる光をご覧ください。坂が多いので、時間には余裕を持ちましょう。
  zh-Hans:
    name: 思惟园
    description: 思惟园，意为供人思考的园林。一位钢铁企业家当年买下了即将被运往国外的老木瓜树，由此起步，最终把八公山对面的整片山坡建成了树木园。园子的中心立着108棵树龄数百年的木瓜树。葡萄牙建筑师阿尔瓦罗·西扎和韩国建筑师承孝相的作品半隐在林间。走进西扎设计的逍遥轩，不妨静看天光落入清水混凝土的廊道。园内坡路较多，请留出充裕的时间。
  es:
    name: Jardín Sayuwon
    description: Sayuwon significa jardín para pensar. Nació cuando un empresario del acero compró unos viejos membrilleros que iban a salir del país, y creció hasta ser un arboreto que cubre una ladera frente al Palgongsan. En su centro se alzan 108 membrilleros centenarios. Por los senderos se esconden obras del arquitecto portugués Álvaro Siza y del coreano Seung Hyo-sang. En el pabellón Soyoheon, de Siza, observe cómo cae la luz en los pasillos de hormigón desnudo. Hay bastantes cuestas, así que reserve varias horas sin prisa.
  pt:
    name: Jardim Sayuwon
    description: Sayuwon significa jardim para pensar. Ele nasceu quando um empresário do aço comprou velhos marmeleiros prestes a sair do país, e cresceu até virar um arboreto que cobre uma encosta diante do Palgongsan. No centro estão 108 marmeleiros centenários. Pelas trilhas se escondem obras do arquiteto português Álvaro Siza e do coreano Seung Hyo-sang. No pavilhão Soyoheon, de Siza, observe a luz caindo nos corredores de concreto aparente. Há muitas subidas, então reserve algumas horas sem pressa.
  vi:
    name: Vườn Sayuwon
    description: Sayuwon nghĩa là khu vườn để suy tư. Mọi chuyện bắt đầu khi một doanh nhân ngành thép mua lại mấy cây mộc qua cổ thụ sắp bị chở ra nước ngoài, rồi dần thành vườn cây phủ cả sườn đồi đối diện núi Palgongsan. Giữa vườn là 108 cây mộc qua hàng trăm năm tuổi. Dọc lối rừng thấp thoáng công trình của kiến trúc sư Bồ Đào Nha Álvaro Siza và Seung Hyo-sang của Hàn Quốc. Trong nhà Soyoheon của Siza, hãy ngắm nắng rơi vào hành lang bê tông trần. Đường nhiều dốc, bạn nên dành vài giờ thong thả.
  th:
    name: สวนซายูวอน
    description: ซายูวอนแปลว่าสวนแห่งการครุ่นคิด เริ่มจากนักธุรกิจเหล็กคนหนึ่งซื้อต้นควินซ์เก่าแก่ที่กำลังจะถูกส่งออกนอกประเทศ แล้วขยายเป็นสวนรุกขชาติเต็มไหล่เขาตรงข้ามพัลกงซาน ใจกลางสวนมีต้นควินซ์อายุหลายร้อยปี 108 ต้น ตามทางในป่ามีอาคารของอัลวารู ซีซา สถาปนิกโปรตุเกส และซึงฮโยซัง สถาปนิกเกาหลี ซ่อนตัวอยู่ ในศาลาโซโยฮอนของซีซา ลองดูแสงที่ตกลงบนทางเดินคอนกรีตเปลือย ทางขึ้นลงมีมาก ควรเผื่อเวลาหลายชั่วโมง
  id:
    name: Taman Sayuwon
    description: Sayuwon berarti taman untuk merenung. Awalnya seorang pengusaha baja membeli beberapa pohon quince tua yang hendak dikirim ke luar negeri, lalu koleksinya tumbuh menjadi arboretum seluas lereng bukit di hadapan Palgongsan. Di tengahnya berdiri 108 pohon quince berusia ratusan tahun. Karya arsitek Portugal Álvaro Siza dan arsitek Korea Seung Hyo-sang tersembunyi di sepanjang jalur hutan. Di Paviliun Soyoheon karya Siza, amati cahaya yang jatuh ke lorong beton polos. Tanjakannya banyak, jadi luangkan beberapa jam.
