id: tour-2662724
region: jeju
lat: 33.330524
lng: 126.673942
address: 제주특별자치도 서귀포시 남원읍 서성로 755
importance: 3
category: nature
placeType: forest
isTop100: true
texts:
  ko:
    name: 머체왓숲길
    description: 제주 말로 머체는 돌무더기, 왓은 밭을 뜻합니다. 한라산 남동쪽 자락 한남리의 목장 곁으로 난 이 길은 초원과 동백나무 숲, 삼나무와 편백 숲을 지납니다. 나무 사이에는 주민들이 살던 집터와, 말과 소가 넘지 못하게 쌓은 돌담인 잣성이 남아 있습니다. 한 바퀴는 6.7킬로미터로 두 시간 반쯤 걸리고, 조금 짧은 소롱콧길은 서중천을 따라갑니다. 물이 귀한 제주에서 보기 드문, 용암 바닥에 고인 물웅덩이를 찾아보세요.
  en:
    name: Meochewat Forest Trail
    description: In the Jeju language, meoche is a heap of stones and wat is a field. This trail runs beside the ranches of Hannam village, on the southeastern slope of Hallasan, through pasture and woods of camellia, cedar and cypress. Among the trees lie the remains of villagers' houses and of jatseong, the stone walls that kept horses and cattle from straying. The main loop of 6.7 kilometres takes about two and a half hours, and the slightly shorter Sorongkot loop follows Seojungcheon Stream. Look for pools in its lava bed, a rare sight on an island of dry streams.
  ja:
    name: モチェワッの森の道
    description: 済州の言葉で「モチェ」は石の山、「ワッ」は畑を意味します。漢拏山の南東のすそ、漢南里の牧場に沿うこの道は、草原やツバキ、スギ、ヒノキの森を抜けていきます。木々の間には、住民が暮らした家の跡や、馬や牛が越えないように築いた石垣「チャッソン」が残っています。一周は6.7キロで2時間半ほど、少し短いソロンコッの道は西中川に沿って続きます。涸れ川の多い済州では珍しい、溶岩の川床にたまった淵を探してみてください。
  zh-Hans:
    name: Meochewat林间步道
    description: 在济州方言里，这条步道的名字意为“石堆遍布的田地”。它位于汉拿山东南麓，沿着汉南村的牧场延伸，穿过草地以及山茶、柳杉和扁柏林。林间还留有村民的旧屋遗址，以及为拦住牛马而垒起的石墙。主环线全长6.7公里，约需两个半小时，另一条稍短的环线则沿西中川而行。请留意熔岩河床上的水潭，在溪流大多干涸的济州，这样的景象并不多见。
  es:
    name: Sendero del Bosque de Meochewat
    description: En la lengua de Jeju, meoche es un montón de piedras y wat, un campo. El sendero bordea las fincas ganaderas de la aldea de Hannam, en la ladera sureste del Hallasan, entre pastos y bosques de camelios, cedros y cipreses. Entre los árboles quedan restos de casas y de jatseong, los muros de piedra que retenían a caballos y vacas. El circuito principal, de 6,7 kilómetros, lleva unas dos horas y media, y el de Sorongkot, algo más corto, sigue el arroyo Seojungcheon. Busque las pozas de su lecho de lava, raras en una isla de cauces secos.
  pt:
    name: Trilha da Floresta de Meochewat
    description: Na língua de Jeju, meoche é um monte de pedras e wat, um campo. A trilha margeia as fazendas da aldeia de Hannam, na encosta sudeste do Hallasan, entre pastos e bosques de camélias, cedros e ciprestes. Entre as árvores restam vestígios de casas e dos jatseong, muros de pedra que continham cavalos e bois. O circuito principal, de 6,7 quilômetros, leva cerca de duas horas e meia, e o de Sorongkot, um pouco mais curto, acompanha o riacho Seojungcheon. Procure os poços em seu leito de lava, raros numa ilha de rios secos.
  vi:
    name: Đường rừng Meochewat
    description: Trong tiếng Jeju, meoche là đống đá, còn wat là cánh đồng. Con đường chạy dọc các trại chăn nuôi của làng Hannam trên sườn đông nam núi Hallasan, qua đồng cỏ và rừng sơn trà, liễu sam, bách. Giữa rừng còn nền nhà cũ của dân làng và jatseong, những bức tường đá ngăn ngựa và bò đi lạc. Vòng chính dài 6,7 km, đi mất khoảng hai tiếng rưỡi, còn vòng Sorongkot ngắn hơn một chút men theo suối Seojungcheon. Hãy tìm những vũng nước trên lòng suối dung nham, cảnh hiếm thấy ở hòn đảo nhiều suối cạn.
  th:
    name: เส้นทางเดินป่ามอเชวัด
    description: ในภาษาเชจู มอเชแปลว่ากองหิน ส่วนวัดแปลว่าไร่ เส้นทางนี้เลียบฟาร์มปศุสัตว์ของหมู่บ้านฮันนัมบนเชิงเขาฮัลลาซานด้านตะวันออกเฉียงใต้ ผ่านทุ่งหญ้าและป่าคามิเลีย สนซีดาร์ และสนไซเปรส กลางป่ายังมีซากบ้านของชาวบ้านและชัดซอง กำแพงหินที่กั้นไม่ให้ม้าและวัวพลัดหลง เส้นทางวงรอบหลักยาว 6.7 กิโลเมตร ใช้เวลาราวสองชั่วโมงครึ่ง ส่วนเส้นทางโซรงคดที่สั้นกว่าเล็กน้อยเลียบลำธารซอจุงชอน ลองมองหาแอ่งน้ำบนพื้นหินลาวา ซึ่งหาดูยากบนเกาะที่ลำธารส่วนใหญ่แห้ง
  id:
    name: Jalur Hutan Meochewat
    description: Dalam bahasa Jeju, meoche berarti tumpukan batu dan wat berarti ladang. Jalur ini menyusuri peternakan Desa Hannam di lereng tenggara Hallasan, melewati padang rumput serta hutan kamelia, aras, dan cemara. Di antara pepohonan tersisa bekas rumah warga dan jatseong, tembok batu penahan kuda dan sapi. Putaran utama sepanjang 6,7 kilometer ditempuh sekitar dua setengah jam, sedangkan putaran Sorongkot yang sedikit lebih pendek mengikuti Sungai Seojungcheon. Carilah lubuk di dasar lavanya, pemandangan langka di pulau yang sungainya kebanyakan kering.
