id: tour-132180
region: seoul
lat: 37.559247
lng: 126.97768
address: 서울특별시 중구 남대문시장4길 21
importance: 3
category: culture
placeType: market
texts:
  ko:
    name: 남대문시장
    description: 한양도성의 남쪽 대문인 숭례문 곁에 펼쳐진, 한국에서 가장 큰 전통 시장입니다. 나라에서 이 일대에 상점을 둔 1414년을 그 시작으로 봅니다. 한국전쟁으로 폐허가 되고 큰불도 여러 번 겪었지만 상인들은 그때마다 다시 문을 열었고, 무엇이든 구할 수 있다 해서 도깨비시장이라는 별명도 얻었습니다. 아동복과 액세서리, 그릇, 안경, 꽃이 저마다 상가를 이룹니다. 출출해지면 갈치조림 골목이나 칼국수 골목에 들러 보세요.
  en:
    name: Namdaemun Market
    description: Korea's largest traditional market spreads out beside Sungnyemun, the great south gate of the old capital. It traces its beginnings to 1414, when the state set up shops here. The Korean War left it in ruins and several great fires followed, but the traders always reopened, and it was nicknamed the goblin market because anything could be conjured up in it. Children's clothes, accessories, tableware, eyeglasses and flowers each have their own arcade. When hunger strikes, find the alley of spicy braised hairtail or the alley of knife-cut noodles.
  ja:
    name: 南大門市場
    description: 都の南の正門である崇礼門のそばに広がる、韓国最大の伝統市場です。国がこの一帯に店を置いた1414年が始まりとされます。朝鮮戦争で廃墟となり、大火にも何度も見舞われましたが、商人たちはそのたびに店を再開し、何でも手に入ることから、妖怪にちなんで「トッケビ市場」とも呼ばれました。子ども服、アクセサリー、食器、眼鏡、花がそれぞれ専門店街をつくっています。おなかがすいたら、タチウオの煮付け横丁やカルグクス横丁に寄ってみてください。
  zh-Hans:
    name: 南大门市场
    description: 这座韩国最大的传统市场紧邻旧都城的南大门崇礼门，历史可追溯到1414年官府在这一带设立店铺。它在朝鲜战争中化为废墟，又多次遭遇大火，商人们却每次都重新开张；因为什么都买得到，还得了“鬼怪市场”的别名。童装、饰品、餐具、眼镜和鲜花各有专门的商场。逛饿了，就去炖带鱼巷或刀切面巷吃上一顿。
  es:
    name: Mercado de Namdaemun
    description: El mayor mercado tradicional de Corea se extiende junto a Sungnyemun, la gran puerta sur de la antigua capital. Sus orígenes se remontan a 1414, cuando el Estado instaló tiendas aquí. La guerra de Corea lo dejó en ruinas y siguieron varios incendios, pero los comerciantes siempre reabrieron, y lo apodaron mercado de los duendes porque en él aparecía cualquier cosa. La ropa infantil, los accesorios, la vajilla, las gafas y las flores tienen sus propias galerías. Si le entra hambre, busque el callejón del pez sable guisado o el de los fideos cortados a cuchillo.
  pt:
    name: Mercado de Namdaemun
    description: O maior mercado tradicional da Coreia se estende ao lado de Sungnyemun, o grande portão sul da antiga capital. Sua origem remonta a 1414, quando o Estado instalou lojas aqui. A Guerra da Coreia o deixou em ruínas e vieram vários incêndios, mas os comerciantes sempre reabriram, e ele ganhou o apelido de mercado dos duendes porque ali surgia de tudo. Roupas infantis, acessórios, louças, óculos e flores têm suas próprias galerias. Quando a fome bater, procure o beco do peixe-espada ensopado ou o do macarrão cortado à faca.
  vi:
    name: Chợ Namdaemun
    description: Khu chợ truyền thống lớn nhất Hàn Quốc trải rộng bên Sungnyemun, cổng lớn phía nam của kinh thành xưa. Chợ có gốc từ năm 1414, khi triều đình cho lập các cửa hàng ở đây. Chiến tranh Triều Tiên biến chợ thành đống đổ nát, rồi thêm nhiều trận cháy lớn, nhưng lần nào tiểu thương cũng mở lại, và chợ có biệt danh chợ yêu tinh vì thứ gì cũng tìm được. Quần áo trẻ em, phụ kiện, bát đĩa, kính mắt và hoa đều có khu riêng. Khi đói, hãy tìm ngõ cá hố kho cay hoặc ngõ mì thái tay.
  th:
    name: ตลาดนัมแดมุน
    description: ตลาดดั้งเดิมที่ใหญ่ที่สุดของเกาหลีตั้งอยู่ข้างซุงนเยมุน ประตูใหญ่ทิศใต้ของเมืองหลวงเก่า มีจุดเริ่มต้นใน ค.ศ. 1414 เมื่อทางการตั้งร้านค้าขึ้นในย่านนี้ ตลาดพังยับในสงครามเกาหลีและเกิดไฟไหม้ใหญ่อีกหลายครั้ง แต่พ่อค้าแม่ค้าก็กลับมาเปิดร้านใหม่ทุกครั้ง และที่นี่ได้ฉายาว่าตลาดภูตเพราะหาซื้อได้ทุกอย่างราวกับเสกมา เสื้อผ้าเด็ก เครื่องประดับ ถ้วยชาม แว่นตา และดอกไม้ต่างมีย่านของตัวเอง เมื่อหิว ลองแวะตรอกปลาดาบต้มเผ็ดหรือตรอกบะหมี่คัลกุกซู
  id:
    name: Pasar Namdaemun
    description: Pasar tradisional terbesar di Korea ini terhampar di samping Sungnyemun, gerbang besar selatan ibu kota lama. Riwayatnya bermula pada 1414, ketika negara mendirikan toko-toko di sini. Perang Korea meluluhlantakkannya dan beberapa kebakaran besar menyusul, tetapi para pedagang selalu buka kembali, dan pasar ini dijuluki pasar goblin karena apa saja bisa didapat. Pakaian anak, aksesori, peralatan makan, kacamata, dan bunga punya pertokoannya sendiri. Saat lapar, carilah gang ikan layur bumbu pedas atau gang mi kalguksu.
