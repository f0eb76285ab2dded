id: tour-2465107
region: incheon
lat: 37.3929
lng: 126.6383
address: 인천광역시 연수구 컨벤시아대로 160
importance: 3
category: nature
placeType: park
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 송도 센트럴파크
    description: 지금 서 있는 땅은 한 세대 전만 해도 갯벌이었습니다. 바다를 메워 송도국제도시를 세우면서, 뉴욕을 본보기로 삼아 한가운데를 공원으로 비워 두었습니다. 공원을 가로지르는 수로에 흐르는 것은 바닷물로, 한국에서는 처음 시도된 방식입니다. 수상 택시나 카누를 타면 휘고 기울어진 유리 빌딩들을 물 위에서 올려다볼 수 있습니다. 물가에서는 꽃사슴과 세계 여러 나라의 탈로 만든 조형물을 만납니다. 해 질 무렵에는 언덕 위 정자 송화정에 올라 불이 켜지는 도시를 바라보십시오.
  en:
    name: Songdo Central Park
    description: A generation ago, the ground beneath you was tidal mud. When Songdo was built on reclaimed land, its planners took New York as a model and left a park in the middle. The canal carries seawater, a first for a Korean park. From a water taxi or canoe you can look up at curving glass towers, while the banks offer sika deer and a sculpture made of masks from around the world. At dusk, climb to Songhwajeong pavilion and watch the city light up.
  ja:
    name: 松島セントラルパーク
    description: 足元の土地は、一世代前まで干潟でした。海を埋め立てて松島国際都市を造る際、ニューヨークを手本に中心部を公園として残しました。園内を貫く水路を流れるのは海水で、韓国の公園では初めての試みです。水上タクシーやカヌーからは曲線を描くガラスの高層ビルを見上げられ、岸辺ではシカや、世界各国の仮面で作った造形作品に出会えます。夕暮れには丘の上の東屋に上り、明かりがともる街を眺めてください。
  zh-Hans:
    name: 松岛中央公园
    description: 脚下的土地，一代人之前还是滩涂。填海建设松岛国际城时，规划者以纽约为范本，在正中央留出了一座公园。贯穿园区的水道中流的是海水，这在韩国的公园中尚属首例。乘水上出租车或独木舟，可以仰望线条弯曲的玻璃高楼；岸边则有梅花鹿，以及用世界各国面具组成的雕塑。黄昏时分，不妨登上小丘上的亭子，看城市亮起灯火。
  es:
    name: Parque Central de Songdo
    description: Hace una generación, el suelo que pisa era una llanura de marea. Al construir Songdo sobre terreno ganado al mar, sus urbanistas tomaron Nueva York como modelo y dejaron un parque en el centro. El canal lleva agua marina, algo inédito hasta entonces en un parque coreano. Desde un taxi acuático o una canoa se admiran las torres curvas de cristal, y en las orillas hay ciervos sika y una escultura de máscaras del mundo. Al anochecer, suba al pabellón Songhwajeong y vea cómo se ilumina la ciudad.
  pt:
    name: Parque Central de Songdo
    description: Uma geração atrás, o chão onde você pisa era um lodaçal de maré. Ao construir Songdo sobre um aterro, os urbanistas tomaram Nova York como modelo e deixaram um parque no centro. O canal leva água do mar, algo até então inédito num parque coreano. De táxi aquático ou canoa, admiram-se as torres curvas de vidro, e nas margens há cervos sika e uma escultura de máscaras do mundo todo. Ao anoitecer, suba ao pavilhão Songhwajeong e veja a cidade se iluminar.
  vi:
    name: Công viên Trung tâm Songdo
    description: Chỉ một thế hệ trước, mặt đất dưới chân bạn còn là bãi triều. Khi xây Songdo trên đất lấn biển, các nhà quy hoạch lấy New York làm mẫu và chừa một công viên ở chính giữa. Con kênh dẫn nước biển, điều lần đầu có ở một công viên Hàn Quốc. Từ taxi nước hay xuồng, bạn có thể ngước nhìn những tòa tháp kính uốn cong, còn trên bờ có hươu sao và tác phẩm ghép từ mặt nạ khắp thế giới. Lúc chạng vạng, hãy lên đình Songhwajeong ngắm thành phố lên đèn.
  th:
    name: ซงโดเซ็นทรัลพาร์ก
    description: เมื่อชั่วอายุคนก่อน พื้นที่คุณยืนอยู่ยังเป็นหาดเลน ตอนถมทะเลสร้างเมืองซงโด นักผังเมืองยึดนิวยอร์กเป็นแบบและเว้นใจกลางไว้เป็นสวน คลองที่ผ่ากลางใช้น้ำทะเล นับเป็นครั้งแรกของสวนสาธารณะในเกาหลี จากแท็กซี่น้ำหรือเรือแคนูจะแหงนเห็นตึกกระจกทรงโค้ง ส่วนริมฝั่งมีกวางซีกาและประติมากรรมจากหน้ากากทั่วโลก ยามพลบค่ำลองขึ้นไปที่ศาลาซงฮวาจองเพื่อดูเมืองค่อย ๆ สว่างขึ้น
  id:
    name: Songdo Central Park
    description: Satu generasi lalu, tanah yang Anda pijak masih berupa dataran lumpur pasang surut. Saat Songdo dibangun di lahan reklamasi, perencananya mencontoh New York dan menyisakan taman di tengah kota. Kanalnya dialiri air laut, yang pertama untuk taman di Korea. Dari taksi air atau kano, Anda dapat memandang menara kaca yang melengkung, sedangkan di tepiannya ada rusa sika dan karya dari topeng berbagai negara. Saat senja, naiklah ke paviliun Songhwajeong dan saksikan lampu kota menyala.
