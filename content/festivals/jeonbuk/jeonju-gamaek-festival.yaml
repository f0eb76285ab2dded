id: tour-2557842
region: jeonbuk
lat: 35.84421
lng: 127.129261
address: 전북특별자치도 전주시 덕진구 권삼득로 308
importance: 2
startDate: '2026-08-06'
endDate: '2026-08-08'
texts:
  ko:
    name: 전주가맥축제
    description: 가맥은 가게 맥주의 줄임말로, 동네 구멍가게에 탁자를 놓고 마른안주에 맥주를 마시던 전주의 문화입니다. 여름 축제에는 현지인이 즐겨 찾는 가맥집들이 한자리에 모이고, 가까운 공장에서 그날 만든 맥주가 나옵니다. 공연을 보며 바삭하게 구운 황태를 달고 매운 간장 양념에 찍어 드셔 보시기 바랍니다.
  en:
    name: Jeonju Gamaek Festival
    description: Gamaek, short for corner shop beer, is the Jeonju habit of drinking at a table in a neighborhood grocery with dried seafood on the side. This summer festival gathers the locals' favorite shops in one place and serves beer produced that same day at a nearby brewery. Between stage acts, dip crisp grilled pollack in sweet, spicy soy sauce.
  ja:
    name: 全州カメク祭り
    description: カメクは店先のビールを縮めた言葉で、町の小さな商店に置いた卓で干物をつまみに飲む全州の文化です。夏の祭りには地元で人気の店が集まり、近くの工場でその日に造ったビールが届きます。公演を見ながら、香ばしく焼いた干しダラを甘辛いしょうゆだれにつけて味わってみてください。
  zh-Hans:
    name: 全州小店啤酒节
    description: 在街坊小卖部摆张桌子，就着鱼干喝啤酒，是全州特有的小店啤酒文化。这个夏日节庆把当地人常去的店家聚到一处，供应附近酒厂当天生产的啤酒。一边看演出，一边把烤得酥脆的明太鱼干蘸上甜辣酱油尝尝。
  es:
    name: Festival Gamaek de Jeonju
    description: Gamaek, abreviatura de cerveza de tienda, es la costumbre de Jeonju de beber en una mesa del almacén del barrio, con pescado seco para picar. Esta fiesta de verano reúne los locales preferidos de los vecinos y sirve cerveza producida ese mismo día en una fábrica cercana. Entre actuaciones, moje el crujiente abadejo asado en salsa de soja dulce y picante.
  pt:
    name: Festival Gamaek de Jeonju
    description: Gamaek, abreviação de cerveja de mercearia, é o costume de Jeonju de beber numa mesa da venda do bairro, com peixe seco de petisco. A festa de verão reúne as casas preferidas dos moradores e serve cerveja produzida no mesmo dia em uma fábrica próxima. Entre os shows, mergulhe a polaca seca e crocante no molho de soja doce e picante.
  vi:
    name: Lễ hội bia Gamaek Jeonju
    description: Gamaek, nói tắt của bia tiệm tạp hóa, là thói quen của người Jeonju ngồi uống ngay trong tiệm đầu ngõ cùng đồ khô. Lễ hội mùa hè này quy tụ các quán được dân địa phương ưa thích và phục vụ bia sản xuất trong ngày từ nhà máy gần đó. Vừa xem biểu diễn, bạn vừa chấm cá minh thái khô nướng giòn vào nước tương cay ngọt.
  th:
    name: เทศกาลคาแม็กชอนจู
    description: คาแม็กย่อมาจากเบียร์ร้านชำ เป็นวิถีของชาวชอนจูที่นั่งดื่มในร้านชำแถวบ้านแกล้มอาหารทะเลแห้ง งานฤดูร้อนนี้รวมร้านโปรดของคนท้องถิ่นไว้ที่เดียว และเสิร์ฟเบียร์ที่ผลิตในวันนั้นจากโรงงานใกล้เมือง ระหว่างชมการแสดง ลองชิมปลาพอลล็อกแห้งย่างกรอบจิ้มซีอิ๊วรสเผ็ดหวาน
  id:
    name: Festival Gamaek Jeonju
    description: Gamaek, singkatan dari bir warung, adalah kebiasaan warga Jeonju minum di meja toko kelontong ditemani hasil laut kering. Festival musim panas ini menghimpun warung kesayangan warga dan menyajikan bir yang diproduksi hari itu juga di pabrik terdekat. Sambil menonton pertunjukan, cocol ikan pollack kering panggang yang renyah ke kecap pedas manis.
