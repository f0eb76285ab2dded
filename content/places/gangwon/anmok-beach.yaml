id: tour-127722
region: gangwon
lat: 37.772262
lng: 128.948275
address: 강원특별자치도 강릉시 창해로14번길 20-1
importance: 3
category: nature
placeType: beach
petPolicy: partial
texts:
  ko:
    name: 안목해변
    description: 강릉이 커피의 도시가 된 데에는 이 해변의 자판기가 한몫을 했습니다. 종이컵 커피 한 잔을 뽑아 들고 바다를 보러 오는 사람이 늘자, 횟집이 있던 자리에 카페와 로스터리가 하나둘 들어섰습니다. 지금은 모래밭을 따라 통유리 창이 줄지어 있어 추운 날에도 따뜻하게 파도를 볼 수 있습니다. 커피를 들고 남쪽으로 가면 강릉항 방파제와 빨간 등대가 나오고, 북쪽으로 가면 송정해변의 긴 솔숲이 이어집니다.
  en:
    name: Anmok Beach
    description: Gangneung owes part of its fame as a coffee city to the vending machines that once lined this beach. So many people came to watch the sea with a paper cup in hand that cafés and roasters gradually replaced the raw fish restaurants. Today a row of tall windows faces the sand, so you can enjoy the waves even on a cold day. Carry your coffee south to the harbour breakwater and its red lighthouse, or north into the long pine grove of Songjeong Beach.
  ja:
    name: 安木海岸
    description: 江陵がコーヒーの街になったのには、この浜に並んでいた自動販売機が一役買っています。紙コップを片手に海を眺めに来る人が増え、刺身店のあった場所にカフェや焙煎所が次々とできました。今では砂浜に沿って大きな窓が並び、寒い日でも暖かく波を眺められます。コーヒーを手に南へ歩けば江陵港の防波堤と赤い灯台に、北へ歩けば松亭海岸の長い松林に出ます。
  zh-Hans:
    name: 安木海滩
    description: 江陵能成为咖啡之城，这片海滩上的自动售货机功不可没。端着纸杯咖啡来看海的人越来越多，咖啡馆和烘焙坊便渐渐取代了生鱼片店。如今沙滩边是一排落地窗，天冷时也能暖暖和和地看浪。带上咖啡往南走，是江陵港的防波堤和红色灯塔；往北走，则会进入松亭海滩绵长的松林。
  es:
    name: Playa de Anmok
    description: Gangneung debe parte de su fama cafetera a las máquinas expendedoras que bordeaban esta playa. Venía tanta gente a mirar el mar con un vaso de papel en la mano que cafeterías y tostadores fueron sustituyendo a los restaurantes de pescado crudo. Hoy una hilera de ventanales da a la arena y permite disfrutar de las olas incluso en días fríos. Lleve su café hacia el sur, hasta el rompeolas del puerto y su faro rojo, o hacia el norte, por el largo pinar de la playa de Songjeong.
  pt:
    name: Praia de Anmok
    description: Gangneung deve parte da fama de cidade do café às máquinas automáticas que ladeavam esta praia. Vinha tanta gente olhar o mar com um copinho de papel na mão que cafeterias e torrefações foram substituindo os restaurantes de peixe cru. Hoje, uma fileira de janelões dá para a areia e permite apreciar as ondas mesmo em dias frios. Leve seu café para o sul, até o quebra-mar do porto e seu farol vermelho, ou para o norte, pelo longo pinhal da praia de Songjeong.
  vi:
    name: Bãi biển Anmok
    description: Gangneung nổi danh là thành phố cà phê một phần nhờ dãy máy bán hàng tự động từng đặt dọc bãi biển này. Người cầm cốc giấy đến ngắm biển ngày một đông, nên quán cà phê và xưởng rang dần thế chỗ các hàng gỏi cá. Ngày nay, những ô cửa kính lớn nhìn ra bãi cát giúp bạn ngắm sóng cả trong ngày lạnh. Hãy mang cà phê đi về phía nam đến đê chắn sóng và ngọn hải đăng đỏ, hoặc về phía bắc vào rừng thông dài của bãi Songjeong.
  th:
    name: หาดอันมก
    description: คังนึงได้ชื่อว่าเป็นเมืองกาแฟส่วนหนึ่งเพราะตู้กาแฟหยอดเหรียญที่เคยเรียงรายริมหาดนี้ เมื่อคนถือแก้วกระดาษมานั่งชมทะเลมากขึ้น คาเฟ่และโรงคั่วจึงค่อย ๆ เข้ามาแทนร้านปลาดิบ ทุกวันนี้หน้าต่างบานใหญ่เรียงเป็นแถวหันสู่หาดทราย จึงชมคลื่นได้แม้ในวันหนาว ถือกาแฟเดินลงใต้จะพบเขื่อนกันคลื่นของท่าเรือกับประภาคารสีแดง หรือเดินขึ้นเหนือจะเข้าสู่ป่าสนยาวของหาดซงจอง
  id:
    name: Pantai Anmok
    description: Gangneung terkenal sebagai kota kopi antara lain berkat mesin penjual otomatis yang dulu berjajar di pantai ini. Begitu banyak orang datang memandang laut sambil memegang gelas kertas sehingga kafe dan penyangrai kopi perlahan menggantikan kedai ikan mentah. Kini deretan jendela besar menghadap pasir, jadi ombak bisa dinikmati pada hari dingin sekalipun. Bawalah kopi Anda ke selatan menuju pemecah gelombang dan mercusuar merahnya, atau ke utara memasuki hutan pinus panjang Pantai Songjeong.
