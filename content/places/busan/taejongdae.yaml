id: tour-126658
region: busan
lat: 35.059695
lng: 129.079806
address: 부산광역시 영도구 전망로 24
importance: 3
category: nature
placeType: coast
designation: scenic-site
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 태종대
    description: 영도의 남쪽 끝에서 소나무와 동백나무 숲이 절벽이 되어 바다로 떨어집니다. 7세기 신라의 태종 무열왕이 이곳에서 활을 쏘았다는 이야기가 이름의 유래입니다. 4킬로미터쯤 되는 순환 도로는 걸어도 좋고 다누비 열차로 돌아도 좋습니다. 1906년에 처음 불을 밝힌 영도등대 쪽으로 내려가면, 파도가 깎은 뒤 솟아오른 평평한 신선바위와 겹겹의 지층이 보입니다. 맑은 날에는 수평선 위로 일본의 쓰시마섬이 떠오릅니다.
  en:
    name: Taejongdae Cliffs
    description: At the southern tip of Yeongdo Island, a forest of pine and camellia ends in cliffs above the open sea. The name recalls King Taejong Muyeol of Silla, said to have practised archery here in the seventh century. Walk the loop road of about four kilometres, or ride the Danubi road train. Steps lead down to Yeongdo Lighthouse, first lit in 1906, with views of layered strata and Sinseon Rock, a terrace cut by waves and then lifted. On clear days, Japan's Tsushima Island appears on the horizon.
  ja:
    name: 太宗台
    description: 影島の南端で、松と椿の森が断崖となって海に落ち込みます。名前は、7世紀に新羅の太宗武烈王がここで弓を射たという言い伝えに由来します。約4キロの周回道路は、歩いてもタヌビ列車で回ってもかまいません。1906年に初めて点灯した影島灯台へ下りると、波に削られた後に隆起した平らな神仙岩と、幾重にも重なる地層が見えます。晴れた日には、水平線に日本の対馬が浮かびます。
  zh-Hans:
    name: 太宗台
    description: 在影岛的最南端，松树和山茶林的尽头是直落大海的悬崖。相传7世纪新罗的太宗武烈王曾在此射箭，地名由此而来。约四公里的环形路可以步行，也可以搭乘观光小火车。沿台阶下到1906年首次点亮的影岛灯塔，能看到层层叠叠的岩层，以及被海浪削平后又抬升起来的神仙岩。天气晴朗时，日本的对马岛会浮现在海平线上。
  es:
    name: Acantilados de Taejongdae
    description: En la punta sur de la isla de Yeongdo, un bosque de pinos y camelias termina en acantilados sobre el mar. El nombre recuerda al rey Taejong Muyeol de Silla, que habría tirado aquí con arco en el siglo séptimo. Recorra el circuito de unos cuatro kilómetros a pie o en el trenecito Danubi. Una escalera baja al faro de Yeongdo, encendido en 1906, con vistas a los estratos y a la roca Sinseon, terraza labrada por las olas y luego elevada. En días claros asoma la isla japonesa de Tsushima.
  pt:
    name: Falésias de Taejongdae
    description: Na ponta sul da ilha de Yeongdo, um bosque de pinheiros e camélias termina em falésias sobre o mar. O nome lembra o rei Taejong Muyeol, de Silla, que teria praticado arco e flecha aqui no século sétimo. Faça o circuito de cerca de quatro quilômetros a pé ou no trenzinho Danubi. Uma escada desce ao Farol de Yeongdo, aceso em 1906, com vista para os estratos e a rocha Sinseon, terraço talhado pelas ondas e depois soerguido. Em dias claros, surge a ilha japonesa de Tsushima.
  vi:
    name: Vách đá Taejongdae
    description: Ở mũi nam đảo Yeongdo, rừng thông và sơn trà kết thúc bằng những vách đá đổ xuống biển. Tên gọi gợi nhớ vua Taejong Muyeol của Silla, người tương truyền từng bắn cung ở đây vào thế kỷ 7. Bạn có thể đi bộ hoặc đi tàu Danubi theo đường vòng dài khoảng bốn cây số. Bậc thang dẫn xuống hải đăng Yeongdo, thắp sáng từ năm 1906, nơi nhìn rõ các lớp địa tầng và thềm đá Sinseon do sóng bào mòn rồi được nâng lên. Ngày quang đãng, đảo Tsushima của Nhật Bản hiện ra ở chân trời.
  th:
    name: ผาแทจงแด
    description: ที่ปลายใต้สุดของเกาะยองโด ป่าสนและคามิเลียสิ้นสุดลงที่หน้าผาเหนือทะเล ชื่อนี้มาจากพระเจ้าแทจงมูยอลแห่งชิลลา ซึ่งเล่ากันว่าเคยมายิงธนูที่นี่ในศตวรรษที่ 7 ถนนวงรอบยาวราวสี่กิโลเมตรจะเดินหรือนั่งรถพ่วงทานูบีก็ได้ บันไดพาลงสู่ประภาคารยองโดที่ส่องไฟครั้งแรกใน ค.ศ. 1906 มองเห็นชั้นหินซ้อนกันและลานหินชินซอน ซึ่งถูกคลื่นกัดเซาะก่อนยกตัวขึ้น วันฟ้าใสจะเห็นเกาะสึชิมะของญี่ปุ่นที่ขอบฟ้า
  id:
    name: Tebing Taejongdae
    description: Di ujung selatan Pulau Yeongdo, hutan pinus dan kamelia berakhir pada tebing di atas laut lepas. Namanya mengenang Raja Taejong Muyeol dari Silla, yang konon berlatih memanah di sini pada abad ketujuh. Jalan lingkar sekitar empat kilometer bisa ditempuh berjalan kaki atau dengan kereta Danubi. Tangga menurun ke Mercusuar Yeongdo, yang menyala sejak 1906, dengan pemandangan lapisan batuan dan Batu Sinseon, teras kikisan ombak yang kemudian terangkat. Saat cerah, Pulau Tsushima milik Jepang tampak di cakrawala.
