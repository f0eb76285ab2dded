id: tour-129489
region: gyeongnam
lat: 34.800047
lng: 128.03834
address: 경상남도 남해군 독일로 89-7
importance: 3
category: culture
placeType: village
era: modern
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 남해 독일마을
    description: 남해의 바닷가 언덕에 주황색 지붕의 독일식 집들이 선 데에는 사연이 있습니다. 1960년대와 1970년대에 2만 명 가까운 한국인이 광부와 간호사로 서독에 갔고, 그들이 부친 돈은 가난한 가족과 나라 경제에 큰 힘이 되었습니다. 2000년대 들어 그 가운데 일부가 돌아와, 제2의 고향을 닮은 집을 이곳에 지었습니다. 소시지와 맥주를 즐기기 전에 광장의 전시관에서 그들의 작업 도구와 사진을 먼저 만나 보십시오. 정원은 주민의 사적인 공간입니다.
  en:
    name: Namhae German Village
    description: There is a reason these orange-roofed German houses stand above a Korean bay. In the 1960s and 1970s, nearly twenty thousand Koreans went to West Germany as miners and nurses, sending home wages that supported their families and a struggling economy. In the 2000s, some returned and built houses here that resembled those of their second homeland. Before settling down to sausages and beer, see their tools and photographs in the exhibition hall on the square. The gardens belong to residents, so admire them from the street.
  ja:
    name: 南海ドイツ村
    description: 韓国の海を見下ろす丘にオレンジ色の屋根のドイツ風住宅が並ぶのには、訳があります。1960年代から70年代、2万人近い韓国人が炭鉱労働者や看護師として西ドイツへ渡り、その仕送りが家族と貧しかった国の経済を支えました。2000年代にその一部が帰国し、第二の故郷に似た家をここに建てたのです。ソーセージとビールの前に、広場の展示館で仕事道具や写真をご覧ください。庭は住民の私有地ですので、通りから眺めましょう。
  zh-Hans:
    name: 南海德国村
    description: 韩国海湾的山坡上为何立着一片橙色屋顶的德式住宅？20世纪六七十年代，近两万名韩国人以矿工和护士的身份前往西德，寄回的工资支撑了家人，也帮助了当时贫困的国家。进入21世纪，其中一些人叶落归根，在这里照着第二故乡的样子盖起了房屋。享用香肠和啤酒之前，请先到广场上的展览馆看看他们的工具和照片。花园是居民的私人空间，请在路边欣赏。
  es:
    name: Aldea Alemana de Namhae
    description: 'Estas casas alemanas de tejado naranja tienen su motivo para asomarse a una bahía coreana. En los años sesenta y setenta, casi veinte mil coreanos fueron a Alemania Occidental como mineros y enfermeras, y sus remesas sostuvieron a sus familias y a una economía pobre. En la década de 2000, algunos volvieron y construyeron aquí casas como las de su segunda patria. Antes de las salchichas y la cerveza, vea sus herramientas y fotografías en la sala de la plaza. Los jardines son privados: admírelos desde la calle.'
  pt:
    name: Vila Alemã de Namhae
    description: Estas casas alemãs de telhado laranja têm um motivo para estar sobre uma baía coreana. Nos anos 1960 e 1970, quase vinte mil coreanos foram para a Alemanha Ocidental como mineiros e enfermeiras, e suas remessas sustentaram as famílias e uma economia pobre. Nos anos 2000, alguns voltaram e construíram aqui casas como as de sua segunda pátria. Antes das salsichas e da cerveja, veja suas ferramentas e fotografias na exposição da praça. Os jardins são particulares, então admire-os da rua.
  vi:
    name: Làng Đức Namhae
    description: Những ngôi nhà kiểu Đức mái cam đứng bên một vịnh biển Hàn Quốc là có lý do. Trong thập niên 1960 và 1970, gần hai mươi nghìn người Hàn sang Tây Đức làm thợ mỏ và y tá, gửi lương về nuôi gia đình và giúp nền kinh tế còn nghèo. Đến những năm 2000, một số người trở về và dựng ở đây những căn nhà giống quê hương thứ hai. Trước khi thưởng thức xúc xích và bia, hãy xem dụng cụ và ảnh của họ tại nhà trưng bày ở quảng trường. Vườn là của cư dân, xin chỉ ngắm từ ngoài đường.
  th:
    name: หมู่บ้านเยอรมันนัมแฮ
    description: บ้านเยอรมันหลังคาส้มเหนืออ่าวเกาหลีแห่งนี้มีที่มา ในทศวรรษ 1960 และ 1970 ชาวเกาหลีเกือบสองหมื่นคนไปเป็นคนงานเหมืองและพยาบาลในเยอรมนีตะวันตก เงินที่ส่งกลับช่วยค้ำจุนครอบครัวและเศรษฐกิจที่ยังยากจน ถึงทศวรรษ 2000 บางคนกลับมาสร้างบ้านที่เหมือนบ้านเกิดแห่งที่สองไว้ที่นี่ ก่อนนั่งกินไส้กรอกกับเบียร์ ควรแวะดูเครื่องมือและภาพถ่ายของพวกเขาในหอจัดแสดงที่ลานหมู่บ้าน สวนเป็นพื้นที่ส่วนตัว โปรดชมจากริมถนน
  id:
    name: Desa Jerman Namhae
    description: Ada alasannya rumah-rumah Jerman beratap jingga ini berdiri di atas teluk Korea. Pada 1960-an dan 1970-an, hampir dua puluh ribu orang Korea pergi ke Jerman Barat sebagai penambang dan perawat, dan kiriman upah mereka menopang keluarga serta ekonomi yang masih lemah. Pada 2000-an, sebagian pulang dan membangun rumah yang mirip tanah air kedua mereka. Sebelum menikmati sosis dan bir, lihatlah peralatan dan foto mereka di gedung pameran di alun-alun. Tamannya milik warga, jadi pandanglah dari jalan.
