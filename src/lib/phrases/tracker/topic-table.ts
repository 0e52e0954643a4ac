import type { ColorName } from '@/constants/colors';
import type { TrackerIcon } from '@/constants/tracker-icons';

export interface Traits {
  /** A reading that rises and falls, so entries average. */
  level?: boolean;
  /** One entry is a whole outing or purchase, which is set and not tapped up. */
  typed?: boolean;
  /** Time or money, which is spent "in" things that are not units. */
  spent?: boolean;
  /** Money whose goal is a floor and not a budget. */
  earned?: boolean;
}

/**
 * Words are folded and joined by commas; a plural in -s or -es needs no entry. Units are preset spellings, a measure that
 * the region decides (see `regionalSpellings`), or "english/spanish" for a custom one.
 */
export type TopicRow = [words: string, icon: TrackerIcon, color: ColorName, units: string, traits?: Traits];

const level = { level: true };
const typed = { typed: true };

/** What is measured. These decide the units wherever they stand: "Dog weight", "Tiempo de lectura". */
export const QUANTITIES: TopicRow[] = [
  ['weight,bodyweight,weigh,mass,peso,masa', 'scale', 'violet', 'weight', level],
  ['height,length,waist,hips,girth,altura,estatura,longitud,cintura,cadera', 'resize', 'teal', 'length', level],
  ['temperature,temp,fever,bbt,temperatura,fiebre', 'thermometer', 'red', 'temperature', level],
  ['balance,net worth,portfolio,debt,saldo,patrimonio,deuda', 'wallet', 'green', 'money', { ...level, ...typed }],
  ['price,precio', 'pricetag', 'green', 'money', { ...level, ...typed }],
  [
    'money,spending,spend,spent,cost,expense,budget,invest,invested,dinero,gasto,gastar,coste,costo,presupuesto,inversion',
    'wallet',
    'green',
    'money',
    { spent: true },
  ],
  ['time,duration,tiempo,duracion', 'time', 'indigo', 'min h', { spent: true }],
  ['distance,mileage,distancia,kilometraje', 'map', 'orange', 'distance'],
  ['elevation,ascent,altitude,depth,desnivel,altitud,profundidad', 'trail-sign', 'green', 'elevation'],
  ['speed,wind,velocidad,viento', 'speedometer', 'sky', 'speed', level],
  ['body fat,humidity,battery,oxygen,spo2,grasa corporal,humedad,bateria,oxigeno', 'pulse', 'teal', '%', level],
  ['level,score,quality,average,rate,index,nivel,puntuacion,calidad,promedio,indice', 'analytics', 'blue', '', level],
  ['ph,bmi,vo2,aqi,elo,gpa,handicap,pace,ratio,imc,ritmo', 'analytics', 'teal', '', level],
];

/** What it is about. The first one in a name gives the icon and colour. */
export const TOPICS: TopicRow[] = [
  ['water,hydration,fluid,agua,hidratacion,liquido', 'water', 'sky', 'drink'],
  ['coffee,espresso,latte,cafe,cafecito', 'cafe', 'brown', 'cups money mg'],
  ['tea,matcha,te,mate,infusion', 'cafe', 'green', 'cups ml'],
  ['caffeine,cafeina', 'cafe', 'brown', 'mg cups'],
  ['beer,cerveza,cana', 'beer', 'yellow', 'drinks pints cans/latas'],
  ['wine,alcohol,drinks,cocktail,vino,copa,bebidas', 'wine', 'pink', 'drinks glasses units/unidades'],
  ['soda,juice,milk,smoothie,refresco,zumo,jugo,leche,batido', 'pint', 'orange', 'drink'],
  [
    'fruit,vegetable,veg,veggie,apple,salad,fruta,verdura,manzana,ensalada',
    'nutrition',
    'green',
    'servings/raciones g',
  ],
  ['calorie,kcal,caloria', 'flame', 'orange', 'kcal kj'],
  ['protein,creatine,whey,proteina,creatina', 'barbell', 'orange', 'g scoops/cacitos'],
  ['sugar,carb,fiber,fibre,salt,sodium,fat,azucar,carbohidrato,fibra,sal,grasa', 'nutrition', 'pink', 'g mg'],
  [
    'meal,food,breakfast,lunch,dinner,cooking,comida,desayuno,almuerzo,cena,cocinar',
    'restaurant',
    'orange',
    'kcal times money',
  ],
  ['snack,takeout,takeaway,fast food,burger,pizza,picoteo,hamburguesa', 'fast-food', 'yellow', 'times money kcal'],
  ['sweet,candy,chocolate,dessert,ice cream,dulce,postre,helado', 'ice-cream', 'pink', 'pieces/piezas g kcal'],
  ['sleep,slept,bed,bedtime,sueno,dormir,dormi,cama', 'moon', 'indigo', 'h min', level],
  ['nap,rest,siesta,descanso', 'bed', 'indigo', 'min h'],
  ['dream,nightmare,suenos,pesadilla', 'cloudy-night', 'violet', 'times'],
  ['step,paso', 'footsteps', 'green', 'steps', typed],
  [
    'run,running,ran,jog,jogging,treadmill,marathon,correr,corri,carrera,trotar',
    'walk',
    'orange',
    'distance min',
    typed,
  ],
  ['walk,walking,walked,caminar,caminata,andar,paseo,pasear', 'walk', 'green', 'steps distance min', typed],
  ['hike,hiking,climb,climbing,senderismo,escalada,montana', 'trail-sign', 'green', 'distance h', typed],
  ['bike,biking,cycling,ride,spinning,bici,bicicleta,ciclismo', 'bicycle', 'teal', 'distance min', typed],
  ['swim,swimming,pool,nadar,natacion,piscina', 'water', 'teal', 'laps m min', typed],
  ['rowing,kayak,sailing,remo,vela', 'boat', 'sky', 'distance min', typed],
  [
    'pushup,push up,pullup,pull up,situp,sit up,squat,burpee,crunch,flexion,dominada,sentadilla,abdominal',
    'barbell',
    'red',
    'reps sets',
  ],
  ['bench,deadlift,press,peso muerto', 'barbell', 'red', 'weight reps', level],
  [
    'gym,workout,exercise,training,lifting,cardio,plank,gimnasio,ejercicio,entrenar,entrenamiento,pesas,plancha',
    'barbell',
    'red',
    'min sessions times',
  ],
  ['yoga,stretch,stretching,pilates,physio,posture,estirar,estiramiento,fisio', 'body', 'violet', 'min sessions'],
  ['football,soccer,futbol', 'football', 'green', 'min games/partidos'],
  ['tennis,padel,pickleball,badminton,tenis', 'tennisball', 'yellow', 'min games/partidos'],
  ['basketball,baloncesto,basquet', 'basketball', 'orange', 'min points'],
  ['golf', 'golf', 'green', 'strokes/golpes rounds/rondas'],
  ['stair,escalera', 'trending-up', 'orange', 'floors'],
  [
    'meditation,meditate,meditated,mindfulness,breathing,prayer,pray,meditacion,meditar,medite,respiracion,rezar',
    'flower',
    'teal',
    'min sessions',
  ],
  ['mood,happiness,feeling,animo,humor,felicidad', 'happy', 'teal', '', level],
  ['stress,anxiety,anger,panic,estres,ansiedad,enfado', 'thunderstorm', 'violet', '', level],
  ['energy,fatigue,tiredness,motivation,energia,cansancio,fatiga,motivacion', 'flash', 'yellow', '', level],
  ['pain,ache,soreness,nausea,itch,dolor,molestia,picor', 'bandage', 'red', '', level],
  [
    'headache,migraine,symptom,trigger,allergy,cough,seizure,cramp,migrana,jaqueca,sintoma,alergia,tos,desencadenante',
    'bandage',
    'red',
    'times h',
  ],
  [
    'heart rate,heart,pulse,hr,pulso,pulsaciones,corazon,frecuencia cardiaca,ritmo cardiaco',
    'heart',
    'red',
    'bpm',
    level,
  ],
  ['hrv,vfc', 'pulse', 'red', 'ms', level],
  ['blood pressure,bp,systolic,diastolic,presion arterial,tension,sistolica,diastolica', 'pulse', 'red', 'mmhg', level],
  ['glucose,blood sugar,cholesterol,ketone,glucosa,glucemia,colesterol', 'flask', 'red', 'glucose', level],
  [
    'med,medication,medicine,pill,ibuprofen,aspirin,paracetamol,melatonin,medicacion,medicina,medicamento,pastilla,ibuprofeno,aspirina',
    'medkit',
    'green',
    'pills mg doses',
  ],
  [
    'vitamin,supplement,magnesium,iron,zinc,omega,vitamina,suplemento,magnesio,hierro',
    'medkit',
    'green',
    'pills mg mcg iu',
  ],
  ['insulin,insulina', 'medkit', 'sky', 'iu doses'],
  ['inhaler,asthma,inhalador,asma', 'medkit', 'sky', 'puffs'],
  ['period,menstruation,ovulation,regla,menstruacion,ovulacion', 'rose', 'pink', 'days'],
  [
    'cigarette,smoking,smoke,vape,vaping,nicotine,cigarrillo,cigarro,fumar,tabaco',
    'ban',
    'gray',
    'cigarettes/cigarrillos times',
  ],
  ['floss,flossed,teeth,brush,skincare,shower,sunscreen,dientes,ducha,hilo dental', 'sparkles', 'sky', 'times min'],
  ['read,reading,book,page,leer,lei,lectura,libro,pagina', 'book', 'indigo', 'pages min chapters/capítulos'],
  ['write,writing,novel,word,blog,escribir,escritura,novela,palabra', 'pencil', 'violet', 'words pages min', typed],
  ['journal,diary,gratitude,note,idea,diario,gratitud,nota', 'journal', 'yellow', 'pages min'],
  [
    'study,studying,homework,class,course,lesson,exam,estudiar,estudio,deberes,clase,curso,examen',
    'school',
    'blue',
    'h min sessions',
  ],
  [
    'spanish,english,french,german,japanese,language,vocabulary,flashcard,ingles,frances,aleman,idioma,vocabulario',
    'language',
    'teal',
    'min words lessons/lecciones',
  ],
  [
    'piano,guitar,violin,drum,music,singing,dance,practice,guitarra,musica,cantar,bailar,baile,ensayo',
    'musical-notes',
    'violet',
    'min h sessions',
  ],
  ['knit,knitting,crochet,tejer,tejido,punto,ganchillo', 'color-wand', 'pink', 'rows/hileras stitches/puntadas min'],
  ['sewing,embroidery,craft,haircut,coser,costura,bordado,manualidad', 'cut', 'pink', 'min h'],
  [
    'draw,drawing,paint,painting,sketch,art,color,colour,dibujar,dibujo,pintar,pintura',
    'color-palette',
    'pink',
    'min h',
  ],
  ['photo,photography,foto,fotografia', 'camera', 'gray', 'photos/fotos'],
  [
    'work,worked,overtime,meeting,shift,client,billable,trabajo,trabajar,reunion,turno,cliente',
    'briefcase',
    'blue',
    'h min',
  ],
  ['focus,pomodoro,deep work,fasting,concentracion,ayuno', 'timer', 'orange', 'h min'],
  ['code,coding,commit,bug,programming,programar,codigo', 'code-slash', 'gray', 'h times'],
  ['email,inbox,mail,letter,correo,carta', 'mail', 'blue', 'items min'],
  ['call,called,llamada,llamar,llame', 'call', 'green', 'times min'],
  ['screen,phone,social media,scrolling,pantalla,movil,celular,redes', 'phone-portrait', 'gray', 'h min'],
  ['tv,television,movie,film,show,tele,pelicula,cine', 'film', 'violet', 'h episodes/episodios'],
  ['game,gaming,chess,puzzle,videojuego,juego,jugar,ajedrez', 'game-controller', 'indigo', 'h games/partidas'],
  ['podcast,audiobook,audiolibro', 'headset', 'violet', 'min h'],
  ['groceries,grocery,shopping,supermarket,compra,supermercado,super,despensa', 'cart', 'green', 'money items'],
  [
    'income,salary,saving,save,tip,sale,donation,ingreso,sueldo,ahorro,ahorrar,propina,venta',
    'cash',
    'green',
    'money',
    { earned: true },
  ],
  ['rent,mortgage,bill,alquiler,renta,hipoteca,factura', 'home', 'brown', 'money'],
  ['chore,cleaning,clean,dishes,tidy,limpieza,limpiar,tarea', 'home', 'teal', 'min times'],
  ['laundry,outfit,clothes,colada,lavadora,ropa', 'shirt', 'sky', 'loads/cargas items'],
  ['fuel,petrol,gasoline,diesel,gas,gasolina,combustible,nafta', 'car', 'orange', 'fuel money', typed],
  ['odometer,odometro,cuentakilometros', 'speedometer', 'gray', 'distance'],
  ['car,drive,driving,parking,coche,carro,auto,conducir,manejar', 'car', 'blue', 'distance money min', typed],
  ['tire,tyre,neumatico,llanta', 'car', 'gray', 'psi bar', level],
  ['commute,bus,train,subway,trayecto,autobus,tren', 'bus', 'blue', 'min distance money', typed],
  ['flight,travel,trip,vacation,vuelo,viaje,vacaciones', 'airplane', 'sky', 'days distance money', typed],
  ['electricity,electric,power,solar,charging,electricidad,luz', 'flash', 'yellow', 'kwh money', typed],
  ['gas meter,water meter,heating,contador,medidor,calefaccion', 'speedometer', 'orange', 'm3 kwh', typed],
  ['data,internet,download,datos,descarga', 'wifi', 'blue', 'gb mb', typed],
  ['rain,rainfall,snow,lluvia,nieve', 'rainy', 'sky', 'rain', typed],
  ['sun,sunlight,outside,outdoors,weather,sol,aire libre,clima', 'sunny', 'yellow', 'min h'],
  ['plant,garden,gardening,harvest,compost,planta,jardin,huerto,cosecha,regar', 'leaf', 'green', 'times min weight'],
  ['dog,puppy,cat,kitten,pet,horse,perro,gato,mascota,caballo', 'paw', 'brown', 'times min g'],
  ['egg,hen,huevo,gallina', 'egg', 'yellow', 'eggs/huevos'],
  ['fish,fishing,aquarium,pesca,pez,acuario', 'fish', 'sky', 'times weight'],
  ['bird,birding,ave,pajaro', 'eye', 'teal', 'birds/aves'],
  ['baby,diaper,nappy,nappies,feeding,nursing,bottle,bebe,panal,biberon,lactancia', 'balloon', 'pink', 'times ml min'],
  ['friend,family,social,people,visitor,amigo,familia,visita', 'people', 'orange', 'times h'],
  ['therapy,terapia', 'chatbubbles', 'teal', 'sessions min'],
  ['trash,waste,recycling,basura,reciclaje', 'trash', 'gray', 'bags/bolsas weight'],
];
