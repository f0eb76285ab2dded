id: tour-126695
region: chungnam
lat: 36.501318
lng: 126.334652
address: 충청남도 태안군 안면읍 승언리
importance: 3
category: nature
placeType: beach
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 꽃지해수욕장
    description: 모래밭을 따라 해당화가 흐드러지게 피어 꽃지라는 이름을 얻은 안면도의 해변입니다. 바다에 나란히 선 두 바위는 할미바위와 할아비바위입니다. 신라 때 장보고 휘하의 장수 승언이 싸움터에서 돌아오지 않자, 아내 미도가 바다만 바라보다 바위가 되었다고 전합니다. 썰물 때에는 바닥이 드러나 두 바위가 하나로 이어지고 걸어서 다가갈 수도 있습니다. 물이 들기 전에 돌아 나와 해 질 녘을 기다려 보시기 바랍니다. 겨울에는 해가 두 바위 사이로 내려앉습니다.
  en:
    name: Kkotji Beach
    description: This long beach on Anmyeondo Island takes its name, place of flowers, from the wild roses that bloomed along the sand. The two sea stacks are called Grandmother and Grandfather. Legend says that Mido, wife of a Silla naval commander, watched so long for his return that she turned to stone. At low tide the seabed joins the couple, and you can walk out to them. Come back before the water does, and wait for evening. In winter, the sun sinks between the two rocks.
  ja:
    name: コッチ海水浴場
    description: 砂浜に沿ってハマナスが咲き乱れたことから、花の地を意味する名がついた安眠島の海辺です。海に並ぶ二つの岩は、おばあさん岩とおじいさん岩と呼ばれます。新羅の時代、出陣した水軍の将が戻らず、妻のミドが海を見つめ続けて岩になったと伝えられます。引き潮には海底が現れて二つの岩がつながり、歩いて近づけます。潮が満ちる前に戻り、夕暮れを待ってみてください。冬には二つの岩の間に日が沈みます。
  zh-Hans:
    name: 花地海水浴场
    description: 安眠岛上的这片长滩，因沙地上曾开满野玫瑰而得名花地。海中并立的两块巨岩，叫作奶奶岩和爷爷岩。相传新罗时代一位水军将领出征未归，妻子日日望海守候，最终化成了石头。退潮时海底露出，两块岩石连在一起，游人也能步行靠近。请在涨潮前回到岸上，等待黄昏。冬天，夕阳正好从两岩之间落下。
  es:
    name: Playa de Kkotji
    description: Esta larga playa de la isla Anmyeondo debe su nombre, lugar de flores, a los rosales silvestres que crecían junto a la arena. Los dos peñones se llaman Abuela y Abuelo. Cuenta la leyenda que Mido, esposa de un comandante naval de Silla, esperó tanto su regreso que se volvió de piedra. Con la marea baja, el fondo marino une a la pareja y se puede llegar a pie. Vuelva antes que el agua y aguarde al atardecer. En invierno, el sol se hunde entre las dos rocas.
  pt:
    name: Praia de Kkotji
    description: Esta longa praia da ilha Anmyeondo deve o nome, lugar de flores, às rosas silvestres que cresciam junto à areia. Os dois rochedos no mar se chamam Avó e Avô. Diz a lenda que Mido, esposa de um comandante naval de Silla, esperou tanto por sua volta que virou pedra. Na maré baixa, o fundo do mar une o casal, e dá para chegar até eles a pé. Volte antes da água e espere o entardecer. No inverno, o sol se põe entre as duas rochas.
  vi:
    name: Bãi biển Kkotji
    description: Bãi biển dài trên đảo Anmyeondo mang tên xứ hoa, vì hồng dại từng nở đầy dọc bờ cát. Hai khối đá ngoài biển được gọi là hòn Bà và hòn Ông. Tương truyền nàng Mido, vợ một tướng thủy quân Silla, ngóng chồng mãi không về nên hóa đá. Khi triều rút, đáy biển lộ ra nối liền đôi vợ chồng và bạn có thể đi bộ tới đó. Hãy quay vào trước lúc nước lên và chờ chiều xuống. Mùa đông, mặt trời lặn ngay giữa hai hòn đá.
  th:
    name: หาดกดจี
    description: หาดยาวบนเกาะอันมย็อนโดนี้มีชื่อแปลว่าถิ่นดอกไม้ เพราะกุหลาบป่าเคยบานเต็มแนวทราย โขดหินคู่กลางทะเลเรียกว่าหินยายและหินตา ตำนานเล่าว่ามีโด ภรรยาของนายทัพเรือชิลลา เฝ้ารอสามีจนกลายเป็นหิน ยามน้ำลง พื้นทะเลจะเชื่อมทั้งคู่เข้าด้วยกันและเดินไปถึงได้ โปรดกลับเข้าฝั่งก่อนน้ำขึ้นแล้วรอชมยามเย็น ในฤดูหนาวดวงอาทิตย์จะตกลงระหว่างหินทั้งสอง
  id:
    name: Pantai Kkotji
    description: Pantai panjang di Pulau Anmyeondo ini bernama tempat bunga karena mawar liar dahulu bermekaran di sepanjang pasirnya. Dua batu karangnya disebut Nenek dan Kakek. Menurut legenda, Mido, istri seorang komandan laut Silla, begitu lama menanti suaminya hingga menjadi batu. Saat surut, dasar laut menyatukan pasangan itu dan Anda bisa berjalan mendekatinya. Kembalilah sebelum air pasang, lalu tunggu senja. Pada musim dingin, matahari tenggelam di antara kedua batu.
