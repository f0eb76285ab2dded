id: tour-3482014
region: chungbuk
lat: 37.135388
lng: 128.208016
address: 충북 제천시 명동 68-5번지
importance: 2
startDate: '2026-12-23'
endDate: '2027-01-30'
texts:
  ko:
    name: 제천빨간오뎅축제
    description: 어묵 꼬치는 보통 맑은 국물에 담가 내지만, 겨울이 매서운 제천에서는 새빨간 매운 양념을 입힙니다. 이 명물 간식을 앞세운 축제에는 포장마차가 줄지어 서고, 원래의 맛과 새롭게 바꾼 맛을 나란히 선보입니다. 떡볶이와 닭꼬치도 함께 팝니다. 입안이 얼얼해지면 고소한 전으로 달래 보시기 바랍니다.
  en:
    name: Jecheon Red Fish Cake Festival
    description: Fish cake skewers usually come in clear broth, but Jecheon, a city of hard winters, coats them in fiery red sauce. Rows of tented stalls celebrate this local snack, serving the original beside inventive new versions. Spicy rice cakes and chicken skewers are on offer too. If your mouth starts to burn, calm it with a savory pancake.
  ja:
    name: 堤川赤おでん祭り
    description: 韓国のおでん串は澄んだだしで出すのが普通ですが、冬の厳しい堤川では真っ赤な辛いたれをまとわせます。この名物が主役の祭りには屋台が連なり、昔ながらの味と創作の味が並びます。トッポッキや焼き鳥もあります。口の中がひりひりしたら、香ばしいチヂミでひと息ついてください。
  zh-Hans:
    name: 堤川红鱼饼节
    description: 鱼饼串通常泡在清汤里，冬季严寒的堤川却给它裹上火红的辣酱。这个以当地名小吃为主角的节日里，布篷小摊一字排开，传统口味和创意口味同场亮相。炒年糕和鸡肉串也有供应。辣得嘴里发烫时，就来一块香喷喷的煎饼缓一缓。
  es:
    name: Festival del Pastel de Pescado Rojo de Jecheon
    description: Las brochetas de pastel de pescado suelen servirse en caldo claro, pero Jecheon, ciudad de inviernos duros, las baña en salsa roja picante. Hileras de puestos con toldo celebran este bocado local, con la receta original y versiones nuevas. También hay pastelitos de arroz picantes y brochetas de pollo. Si le arde la boca, cálmela con una tortita salada.
  pt:
    name: Festival do Bolinho de Peixe Vermelho de Jecheon
    description: Os espetinhos de massa de peixe costumam vir em caldo claro, mas Jecheon, cidade de invernos duros, os cobre de molho vermelho picante. Fileiras de barracas celebram o petisco local, com a receita original e versões novas. Há também bolinhos de arroz apimentados e espetinhos de frango. Se a boca arder, alivie com uma panqueca salgada.
  vi:
    name: Lễ hội chả cá đỏ Jecheon
    description: Chả cá xiên thường nằm trong nước dùng trong, nhưng Jecheon, nơi mùa đông khắc nghiệt, lại phủ lên lớp xốt đỏ cay xè. Những dãy quán lều tôn vinh món quà vặt này, bán cả vị gốc lẫn các biến tấu mới. Bánh gạo cay và gà xiên cũng có sẵn. Nếu cay quá, hãy làm dịu bằng một miếng bánh rán mặn.
  th:
    name: เทศกาลโอเด้งแดงเชชอน
    description: ลูกชิ้นปลาแผ่นเสียบไม้มักเสิร์ฟในน้ำซุปใส แต่เมืองเชชอนที่หนาวจัดนำมาคลุกซอสแดงรสเผ็ดร้อน งานนี้มีร้านเต็นท์เรียงเป็นแถว ขายของว่างขึ้นชื่อทั้งสูตรดั้งเดิมและสูตรใหม่ ต็อกบกกีและไก่เสียบไม้ก็มีให้ชิม ถ้าเผ็ดจนแสบปากลองแก้ด้วยแพนเค้กเกาหลีหอม ๆ
  id:
    name: Festival Odeng Merah Jecheon
    description: Sate olahan ikan biasanya disajikan dalam kuah bening, tetapi Jecheon yang bermusim dingin keras melumurinya dengan saus merah pedas. Deretan warung tenda merayakan jajanan khas ini, dengan resep asli dan kreasi baru. Kue beras pedas dan sate ayam juga tersedia. Jika mulut terasa terbakar, redakan dengan panekuk gurih.
