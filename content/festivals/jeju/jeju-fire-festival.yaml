id: tour-667418
region: jeju
lat: 33.366232
lng: 126.357669
address: 제주특별자치도 제주시 애월읍 봉성리
importance: 2
startDate: '2026-03-09'
endDate: '2026-03-14'
texts:
  ko:
    name: 제주들불축제
    description: 제주의 목축민들은 봄이 오기 전 들판에 불을 놓아 묵은 풀과 해충을 없앴습니다. 이 축제는 억새로 덮인 새별오름에서 그 풍습을 기립니다. 한때는 산비탈을 통째로 태웠으나 산불과 환경에 대한 우려로 방식이 달라졌고, 지금은 공연과 체험이 중심입니다. 소원을 종이에 적어 나뭇가지로 쌓은 달집에 매달아 보시기 바랍니다.
  en:
    name: Jeju Fire Festival
    description: Jeju's herders once burned their pastures before spring to clear dead grass and pests. This festival honors the custom at Saebyeol Oreum, a volcanic hill covered in silver grass. The whole slope used to be set alight, but wildfire and environmental concerns have shifted the focus to performances and activities. Write a wish and tie it to the ceremonial stack of branches.
  ja:
    name: 済州野焼き祭り
    description: 済州の牧畜民は、春の前に野に火を放って枯れ草や害虫を除きました。この祭りは、ススキに覆われた火山丘セビョルオルムでその風習を伝えます。かつては斜面全体を焼きましたが、山火事や環境への配慮から、今は公演や体験が中心です。願いを紙に書き、枝を積んだやぐらに結んでみてください。
  zh-Hans:
    name: 济州野火节
    description: 济州的牧民过去会在开春前放火烧荒，清除枯草和害虫。这个节日在长满芒草的火山丘晓星岳纪念这一习俗。从前会点燃整面山坡，如今出于对山火和环境的顾虑，改以演出和体验为主。不妨写下心愿，系在树枝堆成的月亮屋上。
  es:
    name: Festival del Fuego de Jeju
    description: Los pastores de Jeju quemaban los prados antes de la primavera para eliminar hierba seca y plagas. La fiesta recuerda esa costumbre en Saebyeol Oreum, una colina volcánica cubierta de pasto plateado. Antes ardía toda la ladera, pero por temor a incendios y daños ambientales hoy priman los espectáculos y talleres. Escriba un deseo y átelo a la pila ceremonial de ramas.
  pt:
    name: Festival do Fogo de Jeju
    description: Os pastores de Jeju queimavam os campos antes da primavera para eliminar capim seco e pragas. A festa lembra esse costume em Saebyeol Oreum, colina vulcânica coberta de capim prateado. A encosta inteira já foi incendiada, mas o risco de incêndios e de danos ambientais pôs espetáculos e oficinas no centro. Escreva um desejo e amarre-o à pilha cerimonial de galhos.
  vi:
    name: Lễ hội lửa đồng Jeju
    description: Xưa kia, người chăn nuôi Jeju đốt đồng trước mùa xuân để dọn cỏ khô và sâu bọ. Lễ hội nhắc lại tục ấy tại Saebyeol Oreum, ngọn đồi núi lửa phủ cỏ lau. Trước đây cả sườn đồi được châm lửa, nhưng vì lo cháy rừng và môi trường, nay trọng tâm là biểu diễn và trải nghiệm. Hãy viết điều ước rồi buộc lên đống cành cây nghi lễ.
  th:
    name: เทศกาลไฟทุ่งเชจู
    description: คนเลี้ยงสัตว์บนเชจูเคยเผาทุ่งก่อนฤดูใบไม้ผลิเพื่อกำจัดหญ้าแห้งและแมลง เทศกาลนี้รำลึกถึงประเพณีนั้นที่แซบยอลโอรึม เนินภูเขาไฟที่ปกคลุมด้วยหญ้าสีเงิน เดิมมีการเผาทั้งลาดเขา แต่ด้วยความกังวลเรื่องไฟป่าและสิ่งแวดล้อม ปัจจุบันจึงเน้นการแสดงและกิจกรรม ลองเขียนคำอธิษฐานแล้วผูกไว้กับกองกิ่งไม้พิธี
  id:
    name: Festival Api Jeju
    description: Dahulu peternak Jeju membakar padang menjelang musim semi untuk menyingkirkan rumput kering dan hama. Festival ini mengenang adat itu di Saebyeol Oreum, bukit vulkanik berselimut ilalang. Seluruh lerengnya pernah dibakar, tetapi kekhawatiran akan kebakaran dan lingkungan menggeser fokus ke pertunjukan dan kegiatan. Tulislah harapan dan ikatkan pada tumpukan ranting upacara.
